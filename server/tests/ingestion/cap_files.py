"""Builds CAP 1.2 XML."""

NAMESPACE = "urn:oasis:names:tc:emergency:cap:1.2"
SENDER = "met@example.org"
SENT = "2027-01-10T06:00:00+01:00"


def build_elements(**values):
    return "".join(f"<{name}>{value}</{name}>" for name, value in values.items() if value)


def build_area(code="IT018", name="Sicilia", **shapes):
    geocode = code and build_elements(valueName="EMMA_ID", value=code)
    return build_elements(area=build_elements(areaDesc=name, geocode=geocode, **shapes))


def build_info(areas=None, awareness_level=None, **values):
    defaults = {
        "language": "en-GB",
        "event": "Wind",
        "severity": "Moderate",
        "onset": "2027-01-10T12:00:00+01:00",
        "expires": "2027-01-10T20:00:00+01:00",
        "description": "Gale force 8.",
    }
    if awareness_level:
        values["parameter"] = build_elements(valueName="awareness_level", value=awareness_level)
    return build_elements(info=build_elements(**(defaults | values)) + (areas or build_area()))


def build_alert(*infos, **values):
    defaults = {
        "identifier": "first",
        "sender": SENDER,
        "sent": SENT,
        "status": "Actual",
        "msgType": "Alert",
        "scope": "Public",
    }
    content = build_elements(**(defaults | values)) + "".join(infos)
    return f'<alert xmlns="{NAMESPACE}">{content}</alert>'


def build_revision(message_type, *infos, identifier="second", referenced_identifier="first"):
    return build_alert(
        *infos,
        identifier=identifier,
        msgType=message_type,
        sent="2027-01-10T09:00:00+01:00",
        references=f"{SENDER},{referenced_identifier},{SENT}",
    )


def build_bulletin(hour, *infos, **values):
    sent = f"2027-01-10T{hour}:00:00+01:00"
    return build_alert(*infos, identifier=f"DPC_BULLETIN_2027_01_10_{hour}", sent=sent, **values)
