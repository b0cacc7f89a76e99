from marshmallow import fields, validate

from tresswise.accounts.schemas import UserSchema
from tresswise.schemas import RequestSchema, ResponseSchema, Text

INVALID_EMAIL_MESSAGE = "Enter a valid email address."
# Excludes the quoted local parts that validate.Email accepts, which can hold control characters.
UNQUOTED_ADDRESS_PATTERN = r'^[^\s"]+$'


def normalize_email(email: str) -> str:
    return email.strip().lower()


class CodeRequestSchema(RequestSchema):
    email = Text(
        max_length=254,
        required=True,
        validate=[
            validate.Email(error=INVALID_EMAIL_MESSAGE),
            validate.Regexp(UNQUOTED_ADDRESS_PATTERN, error="Leave out spaces and quotes."),
        ],
        post_load=normalize_email,
    )


class CodeReceiptSchema(ResponseSchema):
    resend_after_seconds = fields.Integer()


class CodeVerificationSchema(CodeRequestSchema):
    code = Text(
        max_length=6,
        required=True,
        validate=validate.Regexp("^[0-9]{6}$", error="Enter the six digits."),
    )


class RefreshHeadersSchema(RequestSchema):
    idempotency_key = fields.UUID(
        data_key="Idempotency-Key",
        load_default=None,
        allow_none=False,
        metadata={"description": "Repeat it to retry a refresh whose reply was lost."},
    )


class TokenPairSchema(ResponseSchema):
    access_token = fields.String()
    refresh_token = fields.String()


class SignInSchema(TokenPairSchema):
    user = fields.Nested(UserSchema)
