from datetime import timedelta

import pytest
import time_machine

from tests.support.content_factories import AdFactory, ArticleFactory
from tests.support.profile_factories import HairProfileFactory
from tests.support.shop import save_shipping_rate
from tresswise.database import db, get_utc_now
from tresswise.profiles.models import FeatureGuide, HairFeature
from tresswise.shipping.models import ShippingRate

NEW_ARTICLE = {"title": "Rain", "cover": "droplets", "summary": "Wet days.", "body": "## Wet"}
NEW_AD = {"title": "Try it", "cover": "leaves", "message": "90 days.", "action_label": "Start"}
NEW_RATE = {"country": "IE", "price_minor": "6.90", "min_days": "2", "max_days": "5"}


def create_article(admin, **values):
    return admin.open("/admin/articles/new/").submit("Save", NEW_ARTICLE, **values)


def list_article_titles(client):
    return [article["title"] for article in client.get("/articles").json["articles"]]


def test_a_new_article_is_a_draft(admin, guest_client):
    assert create_article(admin).status_code == 200
    assert list_article_titles(guest_client) == []


def test_publishing_without_a_time_publishes_now(admin, guest_client):
    create_article(admin, is_published="y", tag_line="Basics, Weather,")

    (article,) = guest_client.get("/articles").json["articles"]
    assert article["tags"] == ["Basics", "Weather"]


def test_a_scheduled_article_appears_at_its_time(admin, guest_client):
    publish_time = get_utc_now() + timedelta(hours=2)

    create_article(admin, is_published="y", publish_time=f"{publish_time:%Y-%m-%dT%H:%M}")

    with time_machine.travel(publish_time - timedelta(minutes=2)):
        assert list_article_titles(guest_client) == []
    with time_machine.travel(publish_time):
        assert list_article_titles(guest_client) == ["Rain"]


def test_a_time_on_a_draft_is_not_silently_dropped(admin):
    assert "Tick this to schedule" in create_article(admin, publish_time="2099-01-01T09:00").text


def test_unticking_publish_withdraws_an_article(admin, guest_client):
    article = ArticleFactory()

    admin.open("/admin/articles/edit/", id=article.id).submit("Save", is_published=None)

    assert list_article_titles(guest_client) == []


def test_a_starter_article_cannot_be_deleted(admin):
    article = ArticleFactory(starter_key="01-curl-types")

    assert admin.post("/admin/articles/delete/", {"id": article.id}).status_code == 404


@pytest.mark.parametrize(
    ("text", "expected_html"),
    [
        ("## Wash **gently**", "<h2>Wash <strong>gently</strong></h2>"),
        ("<script>x</script>", "<p>&lt;script&gt;x&lt;/script&gt;</p>"),
        ("![pack](https://example.com/a.png)", "<p></p>"),
        ("[a](javascript:x)", "<p>[a](javascript:x)</p>"),
    ],
)
def test_the_preview_renders_markdown_and_no_active_content(admin, text, expected_html):
    assert admin.post("/admin/articles/preview/", text=text).html.strip() == expected_html


def test_an_edited_guide_reaches_the_profile(admin, client, user):
    HairProfileFactory(user_id=user.id, porosity="high")
    guide = FeatureGuide(
        feature=HairFeature.POROSITY, value="high", title="High", meaning="Old", care="Old"
    )
    db.session.add(guide)
    db.session.commit()

    admin.open("/admin/guides/edit/", id=guide.id).submit("Save", meaning="Soaks quickly.")

    assert "Soaks quickly." in client.get("/profile").text


def test_new_advice_reaches_the_routine(admin, client, user):
    HairProfileFactory(user_id=user.id, curl_pattern="4C")
    texts = {"frequency": "Weekly", "technique": "Blot with cotton.", "reason": "Less frizz."}

    admin.open("/admin/routine/new/").submit("Save", texts, step="drying", audience="curl_4")

    assert "Blot with cotton." in client.get("/routine").text


def test_a_new_ad_reaches_the_app(admin, guest_client):
    admin.open("/admin/ads/new/").submit("Save", NEW_AD, target_path="/scan")

    assert [ad["targetPath"] for ad in guest_client.get("/ads").json["ads"]] == ["/scan"]


@pytest.mark.parametrize("target_path", ["https://example.com", "/products/1"])
def test_an_ad_opens_only_a_listed_screen(admin, target_path):
    page = admin.open("/admin/ads/new/").submit("Save", NEW_AD, target_path=target_path)

    assert page.status_code == 422


def test_an_ad_can_be_deleted(admin, guest_client):
    admin.open("/admin/ads/edit/", id=AdFactory().id).submit("Delete this ad")

    assert guest_client.get("/ads").json["ads"] == []


@pytest.mark.parametrize(("price", "shown_price"), [("6.90", "€6.90"), ("0", "Free")])
def test_a_shipping_rate_reads_in_words(admin, price, shown_price):
    admin.open("/admin/shipping/new/").submit("Save", NEW_RATE, price_minor=price)

    assert f"Ireland {shown_price} 2–5 working days" in admin.open("/admin/shipping/").text


@pytest.mark.parametrize(
    "changes", [{"country": "GB"}, {"country": "XX"}, {"max_days": "1"}, {"price_minor": " "}]
)
def test_an_invalid_shipping_rate_is_refused(admin, changes):
    save_shipping_rate("GB")

    assert admin.open("/admin/shipping/new/").submit("Save", NEW_RATE, **changes).status_code == 422


def test_a_shipping_rate_can_be_changed(admin):
    save_shipping_rate("GB")

    admin.open("/admin/shipping/edit/", id="GB").submit("Save", price_minor="5")

    assert db.session.get(ShippingRate, "GB").price_minor == 500
