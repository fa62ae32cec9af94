"""Import of forecast, warning, tide and current files."""
