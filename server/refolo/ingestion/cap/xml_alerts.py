"""Reads CAP XML, alone or inside a Protezione Civile zip."""

import re
import zlib
from pathlib import Path
from typing import Any
from xml.etree.ElementTree import Element, ParseError
from zipfile import BadZipFile, ZipFile

from defusedxml import DefusedXmlException
from defusedxml.ElementTree import fromstring

from refolo.ingestion.cap.messages import build_messages
from refolo.ingestion.cap.schemas import ALERT_SCHEMA
from refolo.ingestion.context import ImportContext
from refolo.ingestion.errors import RefusedFileError, locate_refusal
from refolo.ingestion.limits import MAX_TEXT_BYTES, MEBIBYTE
from refolo.ingestion.records import ParsedFile
from refolo.ingestion.validation import load_document

ALERT_TAG = "{urn:oasis:names:tc:emergency:cap:1.2}alert"
ATOM_FEED_TAG = "{http://www.w3.org/2005/Atom}feed"
# The elements with child elements, by parent. All of them can repeat.
CONTAINER_NAMES_BY_PARENT = {"alert": ["info"], "info": ["parameter", "area"], "area": ["geocode"]}
REPEATED_TEXT_NAMES = ["polygon", "circle"]
ZIP_MEMBER_PATTERN = re.compile(r"(.*/)?cap_[^/]*\.xml", re.IGNORECASE)


def parse_cap(content: bytes, context: ImportContext) -> ParsedFile:
    return build_parsed_file([parse_xml_alert(content)], context)


def parse_cap_zip(path: Path, context: ImportContext) -> ParsedFile:
    alerts = []
    for name, content in read_zip_members(path).items():
        with locate_refusal(name):
            alerts.append(parse_xml_alert(content))
    return build_parsed_file(alerts, context)


def build_parsed_file(alerts: list[Any], context: ImportContext) -> ParsedFile:
    messages = build_messages(alerts, context)
    issued_at = max((min(message.sent_at, context.now) for message in messages), default=None)
    return ParsedFile(cap_messages=messages, warnings_issued_at=issued_at)


def read_zip_members(path: Path) -> dict[str, bytes]:
    try:
        with ZipFile(path) as archive:
            members = [
                member
                for member in archive.infolist()
                if ZIP_MEMBER_PATTERN.fullmatch(member.filename)
            ]
            if not members:
                raise RefusedFileError(
                    "The zip has no Cap_*.xml file. Save a spreadsheet as 'CSV UTF-8'."
                )
            if sum(member.file_size for member in members) > MAX_TEXT_BYTES:
                raise RefusedFileError(f"The zip's XML exceeds {MAX_TEXT_BYTES // MEBIBYTE} MiB.")
            return {
                member.filename: archive.open(member).read(member.file_size) for member in members
            }
    except (BadZipFile, EOFError, RuntimeError, zlib.error) as error:
        raise RefusedFileError(f"The zip is damaged or encrypted: {error}.") from error


def parse_xml_alert(content: bytes) -> Any:
    try:
        root = fromstring(content.lstrip(), forbid_dtd=True)
    except DefusedXmlException as error:
        raise RefusedFileError("XML with a DTD or entity declarations is refused.") from error
    except (ParseError, LookupError, ValueError) as error:
        raise RefusedFileError(f"The file is not well-formed XML: {error}.") from error

    if root.tag == ATOM_FEED_TAG:
        raise RefusedFileError(
            "An Atom index lacks the text and the references of its warnings. Deliver the CAP "
            "files that it links to, or the JSON feed."
        )
    if root.tag != ALERT_TAG:
        raise RefusedFileError(f"The root element {root.tag!r} is not a CAP 1.2 alert.")
    return load_document(ALERT_SCHEMA, convert_element(root))


def get_local_name(element: Element) -> str:
    return element.tag.rpartition("}")[2]


def convert_element(element: Element) -> dict[str, Any]:
    """Convert `element` to the structure of a JSON alert. Empty elements are left out."""
    container_names = CONTAINER_NAMES_BY_PARENT.get(get_local_name(element), [])
    values: dict[str, Any] = {}
    for child in element:
        name, text = get_local_name(child), (child.text or "").strip()
        if name in container_names:
            values.setdefault(name, []).append(convert_element(child))
        elif text and name in REPEATED_TEXT_NAMES:
            values.setdefault(name, []).append(text)
        elif text:
            values[name] = text
    return values
