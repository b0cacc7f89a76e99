from datetime import timedelta

import sqlalchemy as sa

from tresswise.database import db, get_utc_now
from tresswise.jobs import periodic_task
from tresswise.media.models import MediaFile
from tresswise.media.operations import delete_media_file

# How long an upload may wait for the scan, check-in or feedback that uses it.
UNREFERENCED_LIFETIME = timedelta(days=1)
BATCH_SIZE = 200


@periodic_task(timedelta(hours=1))
def delete_unreferenced_uploads() -> None:
    while media_files := lock_unreferenced_uploads():
        for media_file in media_files:
            delete_media_file(media_file)
        db.session.commit()


def lock_unreferenced_uploads() -> list[MediaFile]:
    referencing_columns = [
        key.parent
        for table in db.metadata.sorted_tables
        for key in table.foreign_keys
        if key.column.table.name == MediaFile.__tablename__
    ]
    query = sa.select(MediaFile).where(
        MediaFile.created_at < get_utc_now() - UNREFERENCED_LIFETIME,
        *(~sa.exists().where(column == MediaFile.id) for column in referencing_columns),
    )
    return list(db.session.scalars(query.limit(BATCH_SIZE).with_for_update(skip_locked=True)))
