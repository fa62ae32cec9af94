"""Reads GRIB files. Importing the modules of this package loads ecCodes and NumPy."""
