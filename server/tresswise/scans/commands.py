"""The `flask scans` commands."""

import json
from pathlib import Path

import click
from flask.cli import AppGroup

from tresswise.scans.analysis.interface import ScanRejectedError, UnreadablePhotoError
from tresswise.scans.analysis.onnx_analyzer import OnnxScanAnalyzer

cli = AppGroup("scans", help="Hair scans.")


@cli.command("analyze", with_appcontext=False)
@click.argument(
    "photo_paths",
    metavar="PHOTO...",
    nargs=-1,
    required=True,
    type=click.Path(readable=False, path_type=Path),
)
def analyze_photos(photo_paths: tuple[Path, ...]) -> None:
    """Print one JSON line per PHOTO, in order: its analysis or an error code."""
    for photo_path in photo_paths:
        click.echo(json.dumps(_analyze_file(photo_path)))


def _analyze_file(photo_path: Path) -> dict[str, object]:
    try:
        analysis = OnnxScanAnalyzer().analyze([photo_path.read_bytes()])
    except (OSError, UnreadablePhotoError) as error:
        click.echo(f"{photo_path}: {error}", err=True)
        return {"error": UnreadablePhotoError.code}
    except ScanRejectedError as error:
        return {"error": error.code}
    return {
        "curlPattern": analysis.curl_pattern,
        "thickness": analysis.thickness,
        "damage": analysis.damage,
        "confidence": {
            "curlPattern": analysis.curl_pattern_confidence,
            "thickness": analysis.thickness_confidence,
            "damage": analysis.damage_confidence,
        },
        "isStyled": analysis.is_styled,
    }
