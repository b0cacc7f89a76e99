from datetime import timedelta

import pytest
import time_machine

from tests.support.content_factories import ArticleFactory
from tests.support.matching import create_coily_profile
from tresswise.database import db, get_utc_now
from tresswise.matching.features import FEATURE_VALUES
from tresswise.starter_content import STARTER_CONTENT_DIRECTORY
from tresswise.starter_content.article_loader import load_articles, read_article

STARTER_ARTICLES = [
    read_article(path) for path in sorted((STARTER_CONTENT_DIRECTORY / "articles").glob("*.md"))
]


def list_titles(client, path="/articles", **query):
    return [item["title"] for item in client.get(path, query_string=query).json["articles"]]


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        ({}, ["Oiling", "Wash day"]),
        ({"tag": "Coily"}, ["Wash day"]),
        ({"isTrend": True}, ["Oiling"]),
    ],
)
def test_list_is_filtered_and_newest_first(guest_client, query, expected_titles):
    ArticleFactory(title="Wash day", tags=["Coily"])
    ArticleFactory(title="Oiling", is_trend=True)

    assert list_titles(guest_client, **query) == expected_titles


def test_list_continues_on_a_second_page(guest_client):
    oldest_article, *_ = ArticleFactory.create_batch(21)

    assert guest_client.get("/articles").json["nextPage"] == 2
    assert list_titles(guest_client, page=2) == [oldest_article.title]


def test_draft_is_hidden_with_its_tags(guest_client):
    draft = ArticleFactory(published_at=None, tags=["Unannounced"])

    assert guest_client.get(f"/articles/{draft.id}").status_code == 404
    assert guest_client.get("/articles").json == {"articles": [], "nextPage": None, "tags": []}


def test_scheduled_article_appears_at_its_time(guest_client):
    article = ArticleFactory(published_at=get_utc_now() + timedelta(hours=1))
    assert list_titles(guest_client) == []

    with time_machine.travel(article.published_at):
        assert list_titles(guest_client) == [article.title]


def test_suggestions_follow_the_profile(client, user):
    create_coily_profile(user)
    ArticleFactory(title="Coily", feature_values=["curl_4"])
    ArticleFactory(title="Porous", feature_values=["porosity_high"])
    ArticleFactory(title="Straight", feature_values=["curl_1"])
    ArticleFactory(title="General")

    assert list_titles(client, "/articles/suggested") == ["Coily", "Porous", "General"]


def test_user_without_a_profile_gets_general_suggestions(client):
    ArticleFactory(title="Coily", feature_values=["curl_4"])
    ArticleFactory(title="General")

    assert list_titles(client, "/articles/suggested") == ["General"]


def test_starter_articles_load_once(guest_client):
    load_articles()
    load_articles()
    db.session.commit()

    assert list_titles(guest_client) == [article["title"] for article in STARTER_ARTICLES]


def test_starter_articles_cover_every_curl_family():
    feature_values = {value for item in STARTER_ARTICLES for value in item["feature_values"]}

    assert {"curl_1", "curl_2", "curl_3", "curl_4"} <= feature_values <= set(FEATURE_VALUES)


def test_every_starter_article_lists_its_sources():
    assert [item["title"] for item in STARTER_ARTICLES if "## Sources" not in item["body"]] == []
