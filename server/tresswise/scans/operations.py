import uuid

import sqlalchemy as sa

from tresswise.accounts.models import User
from tresswise.accounts.operations import lock_user
from tresswise.database import db
from tresswise.errors import ApiError, NotFoundError
from tresswise.media.models import MediaFile
from tresswise.media.operations import get_owned_media_file, read_media_file
from tresswise.profiles.models import VersionCause
from tresswise.profiles.operations import (
    add_scan_version,
    add_version_if_changed,
    get_current_profile,
)
from tresswise.scans.analysis.interface import ScanAnalysis, ScanRejectedError
from tresswise.scans.models import (
    CHECK_CONFIDENCE_THRESHOLD,
    SCANNED_FEATURES,
    CurlPattern,
    Damage,
    HairScan,
    ScanPhoto,
    Thickness,
)
from tresswise.services import get_services


def analyze_images(images: list[MediaFile]) -> ScanAnalysis:
    try:
        return get_services().scan_analyzer.analyze([read_media_file(image) for image in images])
    except ScanRejectedError as error:
        raise ApiError(422, error.code, error.message) from error


def build_scan(user: User, images: list[MediaFile], analysis: ScanAnalysis) -> HairScan:
    return HairScan(
        user_id=user.id,
        curl_pattern=CurlPattern(analysis.curl_pattern),
        thickness=Thickness(analysis.thickness),
        damage=Damage(analysis.damage),
        detected={name: getattr(analysis, name) for name in SCANNED_FEATURES},
        confidence={name: getattr(analysis, f"{name}_confidence") for name in SCANNED_FEATURES},
        is_styled=analysis.is_styled,
        photos=[
            ScanPhoto(index=index, image=image, hair_region=region)
            for index, (image, region) in enumerate(zip(images, analysis.hair_regions, strict=True))
        ],
    )


def keep_confirmed_answers(scan: HairScan, previous_scan: HairScan) -> None:
    """Carry over each of the user's answers that the new scan does not confidently contradict."""
    scan.confirmed_features = []
    for name in previous_scan.confirmed_features:
        answer = getattr(previous_scan, name)
        # The confidence in a curl pattern covers only its family; the letter is a guess.
        is_same_family = name == "curl_pattern" and answer[0] == scan.curl_pattern[0]
        is_unsure = scan.confidence[name] < CHECK_CONFIDENCE_THRESHOLD
        if is_unsure or is_same_family or answer == getattr(scan, name):
            setattr(scan, name, answer)
            scan.confirmed_features.append(name)


def find_scan_by_key(user: User, idempotency_key: uuid.UUID) -> HairScan | None:
    return db.session.scalar(
        sa.select(HairScan).filter_by(user_id=user.id, idempotency_key=idempotency_key)
    )


def create_scan(user: User, photo_urls: list[str], idempotency_key: uuid.UUID | None) -> HairScan:
    """Analyze the photos and base a new profile version on the result."""
    images = [get_owned_media_file(user, url) for url in photo_urls]
    # The analysis is slow, so it runs before the lock is taken.
    analysis = analyze_images(images)

    lock_user(user)
    if idempotency_key and (existing_scan := find_scan_by_key(user, idempotency_key)):
        return existing_scan
    scan = build_scan(user, images, analysis)
    scan.idempotency_key = idempotency_key
    if profile := get_current_profile(user):
        keep_confirmed_answers(scan, profile.scan)
    db.session.add(scan)
    db.session.flush()
    add_scan_version(user, scan)
    return scan


def get_owned_scan(user: User, scan_id: uuid.UUID) -> HairScan:
    scan = db.session.get(HairScan, scan_id)
    if scan is None or scan.user_id != user.id:
        raise NotFoundError
    return scan


def is_current_scan(scan: HairScan) -> bool:
    user = db.session.get(User, scan.user_id)
    profile = get_current_profile(user) if user else None
    return profile is not None and profile.scan_id == scan.id


def correct_scan(user: User, scan_id: uuid.UUID, values: dict[str, str]) -> HairScan:
    """Confirm the given features. Values that differ make one new profile version together."""
    lock_user(user)
    scan = get_owned_scan(user, scan_id)
    if not is_current_scan(scan):
        raise ApiError(
            409, "scan_superseded", "A newer scan has replaced this one, so it can't be changed."
        )
    for name, value in values.items():
        setattr(scan, name, value)
    scan.confirmed_features = sorted({*scan.confirmed_features, *values})
    add_version_if_changed(user, VersionCause.CORRECTION)
    return scan
