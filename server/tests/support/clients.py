from flask import current_app, has_app_context
from flask.testing import FlaskClient

from tresswise.auth.tokens import start_session
from tresswise.database import db


class IsolatedClient(FlaskClient):
    """Gives each request its own database session, as in production."""

    def open(self, *args, **kwargs):
        with self.application.app_context():
            response = super().open(*args, **kwargs)
        if has_app_context():
            db.session.expire_all()
        return response


def create_signed_in_client(user):
    """The access token lasts 15 minutes: create the client after moving the clock."""
    access_token = start_session(user).access_token
    db.session.commit()
    client = current_app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {access_token}"
    return client
