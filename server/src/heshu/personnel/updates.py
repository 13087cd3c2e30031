"""Edits of a person's record."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from heshu.audit.models import AuditAction
from heshu.auth.devices import revoke_credentials
from heshu.core.database import get_entity
from heshu.directory import people
from heshu.directory.locking import lock_person
from heshu.directory.models import Department, Person
from heshu.directory.pinyin import get_name_pinyin
from heshu.directory.schemas import PersonUpdate
from heshu.sms.models import SmsKind
from heshu.sms.outbox import SmsRecipient, enqueue_sms

PHONE_CHANGE_SMS_LIFETIME = timedelta(days=1)


async def update_person(
    db_session: AsyncSession, *, person_id: UUID, changes: PersonUpdate, actor: Person, now: datetime
) -> Person:
    """Apply `changes`. A person who moves to another department gets its lowest rank."""
    person = await lock_person(db_session, person_id)
    before = people.get_audit_values(person)
    values = changes.model_dump(exclude_none=True, by_alias=False)
    if all(getattr(person, field) == value for field, value in values.items()):
        return person

    if changes.phone and changes.phone != person.phone:
        await change_phone(db_session, person=person, phone=changes.phone, now=now)
    if changes.department_id and changes.department_id != person.department_id:
        person.sort_order = await people.get_next_sort_order(db_session, changes.department_id)
        person.department = await get_entity(db_session, Department, changes.department_id)
    for field, value in values.items():
        setattr(person, field, value)
    person.name_pinyin = get_name_pinyin(person.name)

    await people.check_admin_exists(db_session)
    people.record_person_change(
        db_session, action=AuditAction.PERSON_UPDATED, person=person, before=before, actor=actor, now=now
    )
    return person


async def change_phone(db_session: AsyncSession, *, person: Person, phone: str, now: datetime) -> None:
    """Give a locked `person` another number, sign them out, and tell the old number so by SMS."""
    await people.check_phone_available(db_session, phone)
    await revoke_credentials(db_session, person=person, now=now)
    if person.active and person.phone:
        await enqueue_sms(
            db_session,
            kind=SmsKind.PHONE_CHANGE,
            body=f"您的登录号码已改为尾号{phone[-4:]}的号码，本号码已退出登录。如有疑问，请联系办公室管理员。",
            recipients=[SmsRecipient(phone=person.phone, person_id=person.id)],
            expires_at=now + PHONE_CHANGE_SMS_LIFETIME,
            now=now,
        )
    person.phone = phone
