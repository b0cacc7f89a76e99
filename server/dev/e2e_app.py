"""The entry point of the end-to-end tests: the development app with a fixed scan result."""

from flask import Flask

from dev.app import build_development_app
from dev.environment import get_environment
from dev.fixed_analyzer import FixedScanAnalyzer

# Every test signs in and browses from the same address.
RAISED_LIMITS = {
    "CODE_LIMIT_PER_ADDRESS": "100000/hour",
    "REQUEST_LIMIT_PER_ADDRESS": "100000/minute",
}


def create_app() -> Flask:
    return build_development_app({**get_environment(), **RAISED_LIMITS}, FixedScanAnalyzer())
