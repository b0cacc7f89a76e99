"""Production logging. Our messages name no user, but a library's exception text can."""

import logging
import re

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s: %(message)s"

EMAIL_ADDRESS = r"[\w.%+'-]{1,64}@[\w-]+(?:\.[\w-]+)+"
JSON_WEB_TOKEN = r"eyJ[\w-]+\.[\w-]+\.[\w-]*"
URL_SIGNATURE = r"(?<=signature=)[\w.-]+"
SENSITIVE_TEXT = re.compile(f"{EMAIL_ADDRESS}|{JSON_WEB_TOKEN}|{URL_SIGNATURE}")


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        return SENSITIVE_TEXT.sub("[redacted]", super().format(record))


def configure_logging(level: str) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter(LOG_FORMAT))
    logging.basicConfig(level=level.upper(), handlers=[handler])
