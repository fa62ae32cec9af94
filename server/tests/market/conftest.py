import pytest

VALID_AD_BODY = {
    "title": "Freeride kite 9 m",
    "description": "With bar.",
    "category": "kite",
    "condition": "used",
    "priceCents": 15_000,
    "town": "Scilla",
}


@pytest.fixture
def post_ad(client, member_headers):
    return lambda **fields: client.post("/ads", json=VALID_AD_BODY | fields, headers=member_headers)


@pytest.fixture
def patch_ad(client, member_headers):
    return lambda ad_id, **body: client.patch(f"/ads/{ad_id}", json=body, headers=member_headers)


@pytest.fixture
def list_ad_ids(client):
    def list_ids(path="/ads", headers=None, **query):
        response = client.get(path, query_string=query, headers=headers)
        return [ad["id"] for ad in response.json["items"]]

    return list_ids
