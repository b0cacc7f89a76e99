"""flask-smorest, adapted to this API's error body."""

from typing import Any, NoReturn

import flask_smorest
from flask import Flask, Request
from marshmallow import ValidationError
from webargs.flaskparser import FlaskParser

from tresswise.errors import ApiError, InvalidFieldsError
from tresswise.schemas import ErrorSchema


class ArgumentParser(FlaskParser):
    def load_json(self, req: Request, schema: Any) -> Any:
        try:
            return super().load_json(req, schema)
        except (RecursionError, ValueError) as error:
            # Raised by json.loads for deep nesting and for integers of thousands of digits.
            raise ApiError.from_status(400) from error

    def handle_error(self, error: ValidationError, *args: Any, **kwargs: Any) -> NoReturn:
        (field_messages,) = error.messages_dict.values()
        raise InvalidFieldsError(dict(field_messages))


class Blueprint(flask_smorest.Blueprint):
    ARGUMENTS_PARSER = ArgumentParser()


class Api(flask_smorest.Api):
    ERROR_SCHEMA = ErrorSchema


def create_api(app: Flask) -> Api:
    app.config.update(API_TITLE="Tresswise API", API_VERSION="1", OPENAPI_VERSION="3.1.0")
    api = Api(app)
    api.spec.components.security_scheme(
        "bearerToken", {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
    )
    return api
