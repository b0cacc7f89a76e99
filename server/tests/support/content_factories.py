import factory

from tests.support.factories import ModelFactory
from tresswise.ads.models import Ad
from tresswise.articles.models import Article, Cover
from tresswise.database import get_utc_now


class ArticleFactory(ModelFactory):
    class Meta:
        model = Article

    title = factory.Sequence(lambda index: f"Article {index}")
    summary = "Summary"
    body = "Body"
    cover = Cover.CURLS
    published_at = factory.LazyFunction(get_utc_now)


class AdFactory(ModelFactory):
    class Meta:
        model = Ad

    title = factory.Sequence(lambda index: f"Ad {index}")
    message = "Message"
    action_label = "Open"
    target_path = "/journey"
    cover = Cover.LEAVES
