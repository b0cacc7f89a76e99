from marshmallow import fields, validate

from tresswise.articles.models import Cover
from tresswise.schemas import RequestSchema, ResponseSchema, ReviewSchema, Text


class ArticleQuerySchema(RequestSchema):
    tag = Text(max_length=40, load_default="")
    is_trend = fields.Boolean(load_default=False, metadata={"description": "Only trends."})
    page = fields.Integer(load_default=1, validate=validate.Range(1, 1000))


class ArticleSummarySchema(ResponseSchema):
    id = fields.UUID()
    title = fields.String()
    summary = fields.String()
    cover = fields.Enum(Cover, by_value=True)
    tags = fields.List(fields.String())
    is_trend = fields.Boolean()
    reading_minutes = fields.Integer()
    published_at = fields.DateTime()


class ArticleSchema(ArticleSummarySchema):
    body = fields.String(metadata={"description": "Markdown."})
    review = fields.Nested(ReviewSchema, allow_none=True)


class ArticleListSchema(ResponseSchema):
    articles = fields.List(fields.Nested(ArticleSummarySchema))


class ArticlePageSchema(ArticleListSchema):
    next_page = fields.Integer(allow_none=True)
    tags = fields.List(fields.String(), metadata={"description": "Of all published articles."})
