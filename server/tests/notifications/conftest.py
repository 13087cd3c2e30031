from uuid import uuid4

import pytest

from heshu.notifications.models import NotificationKind
from heshu.notifications.recording import create_notification


@pytest.fixture
def notify_person(context):
    """Return a function that commits a notification for a person, with any arguments of `create_notification`."""

    async def notify_person(person, **overrides):
        defaults = {"kind": NotificationKind.DOCUMENT_TO_SIGN, "subject_id": uuid4(), "subject_title": "防汛工作方案"}
        async with context.db_session_factory.begin() as db_session:
            create_notification(db_session, person_id=person.id, now=context.clock.get_time(), **defaults | overrides)

    return notify_person
