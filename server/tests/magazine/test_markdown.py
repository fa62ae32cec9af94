import pytest

from refolo.magazine.markdown import MAX_SUMMARY_LENGTH, extract_outline, render_markdown


def test_raw_html_is_escaped():
    assert render_markdown("<script>x</script>") == "<p>&lt;script&gt;x&lt;/script&gt;</p>\n"


@pytest.mark.parametrize(
    "url",
    ["https://example.org", "mailto:a@example.org", "tel:+3909", "refolo://spots/a", "/terms"],
)
def test_safe_url_becomes_link(url):
    assert f'<a href="{url}">' in render_markdown(f"[text]({url})")


@pytest.mark.parametrize(
    "url",
    [
        "javascript:alert(1)",
        "JaVaScRiPt:alert(1)",
        "java&#115;cript:alert(1)",
        "data:image/png;base64,AAAA",
        "file:///notes.txt",
        "intent://scan",
        "//example.org",
    ],
)
def test_unsafe_url_becomes_neither_link_nor_image(url):
    html = render_markdown(f"[text]({url}) ![text]({url})")

    assert "<a" not in html
    assert "<img" not in html


def test_summary_is_first_paragraph_of_prose():
    body_md = "# Title\n\n![Fleet](/a.jpg)\n\nForty **boats**\n[started](/b).\n\nSecond."

    assert extract_outline(body_md).summary == "Forty boats started."


def test_long_summary_ends_at_a_word():
    summary = extract_outline("spinnaker " * 100).summary

    assert len(summary) <= MAX_SUMMARY_LENGTH
    assert summary.endswith("spinnaker…")


@pytest.mark.parametrize(("word_count", "expected_minutes"), [(0, 1), (200, 1), (201, 2)])
def test_reading_time_rounds_up(word_count, expected_minutes):
    assert extract_outline("word " * word_count).reading_minutes == expected_minutes
