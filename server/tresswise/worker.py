"""The production Celery application: `celery --app tresswise.worker worker`."""

from tresswise.production import create_app

celery = create_app().extensions["celery"]
