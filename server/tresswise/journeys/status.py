import sqlalchemy as sa

from tresswise.accounts.models import User
from tresswise.database import db
from tresswise.journeys.models import Journey, JourneyState
from tresswise.journeys.progress import calculate_progress


def is_journey_active(user: User) -> bool:
    journey = db.session.scalar(
        sa.select(Journey).where(Journey.user_id == user.id, Journey.status == JourneyState.ACTIVE)
    )
    if journey is None:
        return False
    return calculate_progress(journey, user.get_local_date()).status == JourneyState.ACTIVE
