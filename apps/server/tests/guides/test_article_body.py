import pytest

from cranny.guides.body import calculate_reading_minutes, render_body_html


def test_raw_html_stays_text():
    assert render_body_html("<script>alert(1)</script>") == (
        "<p>&lt;script&gt;alert(1)&lt;/script&gt;</p>\n"
    )


def test_javascript_url_is_not_a_link():
    assert "<a" not in render_body_html("[Open](javascript:alert(1))")


@pytest.mark.parametrize("path", ["/pest/bed-bug", "/article/mouse-proofing"])
def test_app_link_is_kept(path):
    assert f'<a href="{path}"' in render_body_html(f"[Open]({path})")


def test_paragraph_of_images_becomes_captioned_figures():
    assert render_body_html("![Adult](/assets/a)\n![Larva <5 mm](/assets/b)") == (
        '<div class="figures">'
        '<figure><img src="/assets/a" alt=""><figcaption>Adult</figcaption></figure>'
        '<figure><img src="/assets/b" alt=""><figcaption>Larva &lt;5 mm</figcaption></figure>'
        "</div>\n"
    )


def test_text_beside_an_image_is_kept():
    assert render_body_html("Look: ![Adult](/assets/a)") == (
        '<p>Look: <img src="/assets/a" alt="Adult"></p>\n'
    )


def test_table_is_rendered():
    assert "<td>14 days</td>" in render_body_html("| Time |\n| --- |\n| 14 days |")


@pytest.mark.parametrize(("word_count", "expected"), [(1, 1), (200, 1), (201, 2)])
def test_reading_time_rounds_up(word_count, expected):
    assert calculate_reading_minutes("word | " * word_count) == expected
