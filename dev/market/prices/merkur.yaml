# Sample figures, model-labelled. They are not market data.
make: Merkur
models:
  Scorpio:
    segment: luxury
    retention: low
    new: { 1988: [23400, 25800], 1989: [25200, 27600] }
    collectible: [{ years: 1988-1989, retail: 4500 }]
  XR4Ti:
    segment: sports
    retention: low
    new: { 1985: [16400, 16400], 1989: [19800, 19800] }
    collectible: [{ years: 1985-1989, retail: 8000 }]
