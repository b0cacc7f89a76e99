from datetime import timedelta

import sqlalchemy as sa
from flask import current_app

from tresswise.auth.models import AuthSession, SignInCode
from tresswise.database import db, get_utc_now
from tresswise.jobs import periodic_task


@periodic_task(timedelta(hours=1))
def delete_expired_credentials() -> None:
    now = get_utc_now()
    session_cutoff = now - current_app.config["JWT_REFRESH_TOKEN_EXPIRES"]
    db.session.execute(sa.delete(SignInCode).where(SignInCode.expires_at < now))
    db.session.execute(sa.delete(AuthSession).where(AuthSession.rotated_at < session_cutoff))
    db.session.commit()
