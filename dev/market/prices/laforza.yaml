# Sample figures, model-labelled. They are not market data.
make: Laforza
models:
  5 Liter:
    segment: luxury-suv
    retention: low
    new: { 1989: [44000, 44000] }
    collectible:
      - { years: 1989-1990, retail: 12000 }
