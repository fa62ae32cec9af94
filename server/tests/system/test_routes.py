def test_health_answers_ok(client):
    assert client.get("/health").json == {"status": "ok"}


def test_region_reports_configured_time_zone(client):
    assert client.get("/region").json["timeZone"] == "Europe/Rome"


def test_unknown_path_answers_error_object(client):
    response = client.get("/unknown")

    assert (response.status_code, response.json["code"]) == (404, "not_found")


def test_unchanged_response_answers_not_modified(client):
    etag = client.get("/region").headers["ETag"]

    assert client.get("/region", headers={"If-None-Match": etag}).status_code == 304


def test_response_is_private_by_default(client):
    assert client.get("/health").headers["Cache-Control"] == "private, no-store"
