"""Development defaults for the environment variables that production requires."""

import os
from pathlib import Path

INSTANCE_DIRECTORY = Path(__file__).parent.parent / "instance"

DEFAULTS = {
    "DATABASE_URL": "postgresql://localhost/tresswise_dev",
    "REDIS_URL": "redis://localhost:6379/0",
    "SECRET_KEY": "insecure-key-for-development-and-tests-only",
    "MEDIA_DIRECTORY": str(INSTANCE_DIRECTORY / "media"),
    "API_PORT": "8000",
    # Expo Go and the browser preview have their own schemes.
    "APP_URL_SCHEMES": "tresswise,exp,http",
    "PREVIEW_PORT": "8081",
    "CODE_LIMIT_PER_EMAIL": "60/hour",
    "CODE_LIMIT_PER_ADDRESS": "600/hour",
}


def get_environment() -> dict[str, str]:
    return {**DEFAULTS, **os.environ}
