import uuid
from datetime import date

import sqlalchemy as sa

from tresswise.accounts.models import User
from tresswise.accounts.operations import lock_user
from tresswise.database import db
from tresswise.errors import ApiError, InvalidFieldsError, NotFoundError
from tresswise.journeys.models import CheckIn, Journey, JourneyState
from tresswise.journeys.progress import calculate_progress
from tresswise.media.models import MediaFile
from tresswise.media.operations import get_owned_media_file

MAX_CHECK_IN_COUNT = 300


def build_journeys_query(user: User) -> sa.Select[tuple[Journey]]:
    """Newest first. Only the newest can be unfinished."""
    is_completed = Journey.status == JourneyState.COMPLETED
    return (
        sa.select(Journey)
        .where(Journey.user_id == user.id)
        .order_by(is_completed, Journey.created_at.desc())
    )


def find_latest_journey(user: User) -> Journey | None:
    return db.session.scalar(build_journeys_query(user).limit(1))


def get_latest_journey(user: User) -> Journey:
    journey = find_latest_journey(user)
    if journey is None:
        raise NotFoundError
    return journey


def record_status(journey: Journey, status: JourneyState, today: date) -> None:
    progress = calculate_progress(journey, today)
    journey.day_count_at_status_change = progress.day_count
    # Never moves back, or a day would count twice after a move to a time zone further west.
    journey.status_changed_at = progress.completed_at or max(today, journey.status_changed_at)
    journey.status = status


def start_journey(user: User) -> None:
    """An unfinished Journey is left as it is. An earlier one is kept if it has check-ins."""
    lock_user(user)
    today = user.get_local_date()
    if previous := find_latest_journey(user):
        if calculate_progress(previous, today).status != JourneyState.COMPLETED:
            return
        record_status(previous, JourneyState.COMPLETED, today)
        if not previous.check_ins:
            db.session.delete(previous)
        db.session.flush()
    db.session.add(
        Journey(
            user_id=user.id, started_at=today, status=JourneyState.ACTIVE, status_changed_at=today
        )
    )


def change_journey_status(user: User, status: JourneyState) -> None:
    lock_user(user)
    journey = get_latest_journey(user)
    today = user.get_local_date()
    current_status = calculate_progress(journey, today).status
    if current_status == status:
        return
    if current_status == JourneyState.COMPLETED:
        raise ApiError(409, "journey_completed", "This Journey is already complete.")
    record_status(journey, status, today)


def find_check_in(user: User, check_in_id: uuid.UUID) -> CheckIn | None:
    check_in = db.session.get(CheckIn, check_in_id)
    if check_in and check_in.journey.user_id != user.id:
        raise NotFoundError
    return check_in


def build_check_in(user: User, check_in_id: uuid.UUID) -> CheckIn:
    journey = get_latest_journey(user)
    check_in_count = db.session.scalar(
        sa.select(sa.func.count(CheckIn.id)).join(Journey).where(Journey.user_id == user.id)
    )
    if (check_in_count or 0) >= MAX_CHECK_IN_COUNT:
        message = f"You can keep up to {MAX_CHECK_IN_COUNT} check-ins. Delete an older one first."
        raise ApiError(409, "check_in_limit_reached", message)
    today = user.get_local_date()
    day_count = calculate_progress(journey, today).day_count
    return CheckIn(id=check_in_id, journey_id=journey.id, checked_in_at=today, day_count=day_count)


def save_check_in(user: User, check_in_id: uuid.UUID, note: str, photo_url: str | None) -> None:
    """Create the check-in, or replace its note and photo."""
    lock_user(user)
    photo: MediaFile | None = get_owned_media_file(user, photo_url) if photo_url else None
    if not note and photo is None:
        raise InvalidFieldsError({"note": ["Write a note or add a photo."]})
    check_in = find_check_in(user, check_in_id) or build_check_in(user, check_in_id)
    check_in.note = note
    check_in.photo = photo
    db.session.add(check_in)


def delete_check_in(user: User, check_in_id: uuid.UUID) -> None:
    lock_user(user)
    check_in = find_check_in(user, check_in_id)
    if check_in is None:
        raise NotFoundError
    db.session.delete(check_in)
