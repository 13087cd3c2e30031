"""One-time sign-in codes."""

import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import and_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.audit.models import AuditAction
from heshu.audit.recording import record_audit_event
from heshu.auth import rate_limits
from heshu.auth.errors import AuthErrorCode
from heshu.auth.models import SignInState
from heshu.core.errors import NotFoundError
from heshu.core.hashing import compute_keyed_hash
from heshu.directory.models import Person
from heshu.directory.queries import find_person_by_phone, select_people
from heshu.sms.models import SmsKind, SmsLog
from heshu.sms.outbox import SmsRecipient, delete_queued_sms, enqueue_sms

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=5)
MAX_FAILURE_COUNT = 5
LOCK_DURATION = timedelta(minutes=10)


@dataclass(frozen=True)
class CodeRejection:
    # Zero when this failure locked the number.
    remaining_attempt_count: int


def format_code_sms(code: str) -> str:
    return f"登录验证码{code}，{CODE_LIFETIME // timedelta(minutes=1)}分钟内有效。请勿告知他人。"


async def request_code(
    db_session: AsyncSession, *, phone: str, client_address: str, secret_key: SecretStr, now: datetime
) -> bool:
    """Queue a code for `phone`. Return False, with the request recorded, if no active person holds the number."""
    await rate_limits.check_address_limit(db_session, client_address=client_address, now=now)
    person = await find_person_by_phone(db_session, phone)
    if person is None or not person.active:
        await rate_limits.record_unlisted_phone(
            db_session, phone=phone, client_address=client_address, secret_key=secret_key, now=now
        )
        return False

    await _delete_queued_codes(db_session, phone)
    state = await _lock_sign_in_state(db_session, phone=phone, now=now)
    rate_limits.check_phone_unlocked(state, now)
    await rate_limits.check_code_limits(db_session, state=state, now=now)
    state.code_requested_at = now
    await enqueue_sms(
        db_session,
        kind=SmsKind.SIGN_IN_CODE,
        # Only the length of this body is used. The worker calls `issue_code` when it sends the message.
        body=format_code_sms("0" * CODE_LENGTH),
        recipients=[SmsRecipient(phone=phone, person_id=person.id)],
        expires_at=now + CODE_LIFETIME,
        now=now,
    )
    return True


async def issue_code(
    db_session: AsyncSession, *, phone: str, person_id: UUID, secret_key: SecretStr, now: datetime
) -> str:
    """Replace the number's code with a new one, store its hash and return it."""
    code = _generate_code()
    state = await _lock_sign_in_state(db_session, phone=phone, now=now)
    state.code_hash = _hash_code(secret_key, person_id=person_id, code=code)
    state.code_expires_at = now + CODE_LIFETIME
    return code


async def issue_console_code(db_session: AsyncSession, *, phone: str, secret_key: SecretStr, now: datetime) -> str:
    """Return a code that the operator passes on in person, for when SMS is unavailable."""
    person = await find_person_by_phone(db_session, phone)
    if person is None or not person.active:
        raise NotFoundError("no active person holds phone", AuthErrorCode.NOT_REGISTERED)
    code = _generate_code()
    state = await _lock_sign_in_state(db_session, phone=phone, now=now)
    rate_limits.check_phone_unlocked(state, now)
    state.console_code_hash = _hash_code(secret_key, person_id=person.id, code=code)
    state.console_code_expires_at = now + CODE_LIFETIME
    record_audit_event(
        db_session,
        action=AuditAction.SIGN_IN_CODE_ISSUED,
        actor=None,
        now=now,
        subject_id=person.id,
        subject_name=person.name,
    )
    return code


async def verify_code(
    db_session: AsyncSession, *, phone: str, code: str, secret_key: SecretStr, now: datetime
) -> Person | CodeRejection:
    """Consume the code and return its person. Return a rejection, with the failure recorded, if it is not valid.

    Failures are counted for unlisted numbers too, so that the response does not reveal who is in the directory.
    """
    # The shared lock makes a concurrent deactivation or number change wait, and then revoke the new session.
    person = await db_session.scalar(
        select_people().where(Person.phone == phone, Person.active).with_for_update(read=True, of=Person)
    )
    state = await _lock_sign_in_state(db_session, phone=phone, now=now)
    rate_limits.check_phone_unlocked(state, now)

    if person and _is_current_code(state, _hash_code(secret_key, person_id=person.id, code=code), now):
        _clear_codes(state)
        state.failure_count = 0
        return person

    state.failure_count += 1
    remaining_attempt_count = MAX_FAILURE_COUNT - state.failure_count
    if remaining_attempt_count <= 0:
        _clear_codes(state)
        state.failure_count = 0
        state.locked_until = now + LOCK_DURATION
    return CodeRejection(remaining_attempt_count)


async def revoke_code(db_session: AsyncSession, *, phone: str, now: datetime) -> None:
    """Invalidate the number's current codes and any code that is still queued."""
    await _delete_queued_codes(db_session, phone)
    state = await _lock_sign_in_state(db_session, phone=phone, now=now)
    _clear_codes(state)


async def _delete_queued_codes(db_session: AsyncSession, phone: str) -> None:
    """Call this before `_lock_sign_in_state`: the worker locks the message first, then the state."""
    await delete_queued_sms(db_session, and_(SmsLog.phone == phone, SmsLog.kind == SmsKind.SIGN_IN_CODE))


async def _lock_sign_in_state(db_session: AsyncSession, *, phone: str, now: datetime) -> SignInState:
    result = await db_session.scalars(
        insert(SignInState)
        .values(phone=phone, updated_at=now)
        .on_conflict_do_update(index_elements=["phone"], set_={"updated_at": now})
        .returning(SignInState)
    )
    return result.one()


def _generate_code() -> str:
    return f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"


def _hash_code(secret_key: SecretStr, *, person_id: UUID, code: str) -> str:
    # Including `person_id` invalidates the code when its number moves to another person.
    return compute_keyed_hash(secret_key, "sign-in-code", person_id, code)


def _is_current_code(state: SignInState, code_hash: str, now: datetime) -> bool:
    stored_codes = [(state.code_hash, state.code_expires_at), (state.console_code_hash, state.console_code_expires_at)]
    return any(
        now < expires_at and secrets.compare_digest(stored_hash, code_hash)
        for stored_hash, expires_at in stored_codes
        if stored_hash and expires_at
    )


def _clear_codes(state: SignInState) -> None:
    state.code_hash = None
    state.console_code_hash = None
