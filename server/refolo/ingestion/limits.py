"""Size limits. docs/data-files.md lists them."""

MEBIBYTE = 1024 * 1024
MAX_FILE_BYTES = 2048 * MEBIBYTE
# CSV, JSON and XML are parsed in memory. The limit also applies to the XML inside a zip.
MAX_TEXT_BYTES = 32 * MEBIBYTE
MAX_RECORD_COUNT = 500_000
MAX_GRIB_GRID_POINTS = 30_000_000
MAX_GRIB_HOURS = 45 * 24
MAX_IDENTIFIER_LENGTH = 500
