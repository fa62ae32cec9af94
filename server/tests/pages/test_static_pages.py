import re

import pytest

from refolo.pages.texts import ERROR_TEXTS_BY_LANGUAGE, TEXTS_BY_LANGUAGE


@pytest.mark.parametrize(
    ("path", "expected_title"),
    [
        ("/terms?lang=en", "Community terms"),
        ("/terms?lang=it", "Regole della community"),
        ("/privacy?lang=en", "Privacy policy"),
        ("/privacy?lang=it", "Informativa sulla privacy"),
        ("/contact?lang=en", "Contact"),
        ("/contact?lang=it", "Contatti"),
    ],
)
def test_page_has_title_and_publisher(client, config, path, expected_title):
    html = client.get(path).text

    assert f"<h1>{expected_title}</h1>" in html
    assert config.publisher.email in html


@pytest.mark.parametrize(
    ("query", "accept_language", "expected_language"),
    [
        ("", "it-IT,it;q=0.9,en;q=0.8", "it"),
        ("", "it-CH", "it"),
        ("", "de-DE", "en"),
        ("", "", "en"),
        ("?lang=en", "it-IT", "en"),
        ("?lang=fr", "it-IT", "it"),
    ],
)
def test_language_follows_query_then_browser(client, query, accept_language, expected_language):
    html = client.get(f"/terms{query}", headers={"Accept-Language": accept_language}).text

    assert f'<html lang="{expected_language}">' in html


@pytest.mark.parametrize("path", ["/terms", "/privacy", "/contact", "/delete-account"])
def test_every_link_and_asset_is_served_here(client, path):
    urls = re.findall(r'(?:href|src)="(?!mailto:)([^"]+)"', client.get(path).text)

    assert all(url.startswith("/") for url in urls)
    assert {client.get(url).status_code for url in urls} == {200}


def test_every_font_is_served_here(client):
    file_names = re.findall(r"url\('(.+)'\)", client.get("/static/pages/fonts.css").text)

    assert {client.get(f"/static/pages/{name}").status_code for name in file_names} == {200}


@pytest.mark.parametrize("texts_by_language", [TEXTS_BY_LANGUAGE, ERROR_TEXTS_BY_LANGUAGE])
def test_languages_have_same_keys(texts_by_language):
    assert texts_by_language["en"].keys() == texts_by_language["it"].keys()
