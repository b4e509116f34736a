# Sample figures, model-labelled. They are not market data.
make: BrightDrop
models:
  Zevo 400: { segment: van, retention: very-low, new: { 2024: [77900, 77900] } }
  Zevo 600: { segment: van, retention: very-low, new: { 2022: [79800, 79800] } }
