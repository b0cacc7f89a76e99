"""Model-labelled content that a new installation starts with: `flask content load`."""

from pathlib import Path

STARTER_CONTENT_DIRECTORY = Path(__file__).parent
