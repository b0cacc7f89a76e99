from tresswise.accounts.models import User
from tresswise.accounts.operations import lock_user
from tresswise.database import db
from tresswise.errors import ApiError, InvalidFieldsError
from tresswise.feedback.models import Feedback, FeedbackCategory
from tresswise.media.models import MediaFile, MediaPurpose
from tresswise.media.operations import get_owned_media_file


def get_screenshot(user: User | None, url: str) -> MediaFile:
    if user is None:
        raise ApiError.from_status(401)
    screenshot = get_owned_media_file(user, url)
    # Editors can open a screenshot, and must never see a scan or check-in photo.
    if screenshot.purpose != MediaPurpose.FEEDBACK:
        raise InvalidFieldsError({"screenshotUrl": ["Please add the screenshot again."]})
    return screenshot


def submit_feedback(
    user: User | None, category: FeedbackCategory, message: str, screenshot_url: str | None
) -> Feedback:
    if user:
        lock_user(user)
    screenshot = get_screenshot(user, screenshot_url) if screenshot_url else None
    feedback = Feedback(user=user, category=category, message=message, screenshot=screenshot)
    db.session.add(feedback)
    return feedback
