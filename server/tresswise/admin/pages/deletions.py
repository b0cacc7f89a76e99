from tresswise.admin.list_view import ListView, Tab
from tresswise.database import get_utc_now
from tresswise.privacy.models import DeletionRequest

IS_OPEN_REQUEST = DeletionRequest.completed_at.is_(None)


def count_remaining_days(deletion_request: DeletionRequest) -> int:
    """Negative once the deadline has passed."""
    return (deletion_request.deadline - get_utc_now()).days


class DeletionRequestView(ListView):
    model_class = DeletionRequest

    column_list = ("requested_at", "deadline", "completed_at")
    column_labels = {"requested_at": "Requested", "completed_at": "Status"}
    column_default_sort = ("requested_at", False)

    count_remaining_days = staticmethod(count_remaining_days)

    def get_tabs(self) -> dict[str, Tab]:
        return {
            "open": Tab("Open", IS_OPEN_REQUEST),
            "completed": Tab("Completed", ~IS_OPEN_REQUEST),
        }
