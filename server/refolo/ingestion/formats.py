"""Selects the parser from a file's first bytes. The file name plays no part."""

import re
from pathlib import Path

from refolo.ingestion.cap.xml_alerts import parse_cap, parse_cap_zip
from refolo.ingestion.context import ImportContext
from refolo.ingestion.csv_files import parse_csv
from refolo.ingestion.errors import RefusedFileError
from refolo.ingestion.json_files import parse_json
from refolo.ingestion.limits import MAX_FILE_BYTES, MAX_TEXT_BYTES, MEBIBYTE
from refolo.ingestion.records import ParsedFile

SIGNATURE_BYTES = 1024
# A bulletin header can precede the first message. The eighth byte is the edition.
GRIB_PATTERN = re.compile(rb"GRIB...[\x01\x02]", re.DOTALL)
COMPRESSED_PATTERN = re.compile(rb"\x1f\x8b|BZh\d")
ZIP_SIGNATURE = b"PK\x03\x04"
BYTE_ORDER_MARKS_AND_WHITESPACE = b"\xef\xbb\xbf\xff\xfe\x00 \t\r\n"


def check_file_size(path: Path, max_bytes: int) -> None:
    if path.stat().st_size > max_bytes:
        raise RefusedFileError(f"The file exceeds the limit of {max_bytes // MEBIBYTE} MiB.")


def parse_file(path: Path, context: ImportContext) -> ParsedFile:
    check_file_size(path, MAX_FILE_BYTES)
    with path.open("rb") as stream:
        signature = stream.read(SIGNATURE_BYTES)

    if not signature:
        raise RefusedFileError("The file is empty.")
    if signature.startswith(ZIP_SIGNATURE):
        return parse_cap_zip(path, context)
    if COMPRESSED_PATTERN.match(signature):
        raise RefusedFileError("The file is compressed with gzip or bzip2. Decompress it first.")
    if GRIB_PATTERN.search(signature):
        # Loading ecCodes takes about a second, which only a GRIB import should pay.
        from refolo.ingestion.grib.files import parse_grib

        return parse_grib(path, context)

    check_file_size(path, MAX_TEXT_BYTES)
    content = path.read_bytes()
    first_character = content.lstrip(BYTE_ORDER_MARKS_AND_WHITESPACE)[:1]
    if first_character == b"<":
        return parse_cap(content, context)
    if first_character in (b"{", b"["):
        return parse_json(content, context)
    return parse_csv(content, context)
