# Sample figures, model-labelled. They are not market data.
make: Lancia
models:
  Beta:
    segment: sports
    retention: low
    new: { 1981: [12000, 14000] }
    collectible:
      - { years: 1981-1982, retail: 8000 }
