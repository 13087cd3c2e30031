"""Dependencies shared by the routers. All are coroutines, because FastAPI runs a plain function in a thread."""

from collections.abc import AsyncIterator, Awaitable, Callable
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.auth.models import AuthSession
from heshu.auth.sessions import authenticate_token
from heshu.core.context import AppContext
from heshu.core.errors import AuthenticationError, CommonErrorCode, ForbiddenError
from heshu.core.settings import Settings
from heshu.directory.models import Person, Role


def get_app_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


async def get_settings(request: Request) -> Settings:
    return get_app_context(request).settings


async def get_request_time(request: Request) -> datetime:
    return get_app_context(request).clock.get_time()


async def get_db_session(request: Request) -> AsyncIterator[AsyncSession]:
    async with get_app_context(request).db_session_factory.begin() as db_session:
        yield db_session


ProcessSettings = Annotated[Settings, Depends(get_settings)]
Now = Annotated[datetime, Depends(get_request_time)]
# The function scope commits before the response is sent, so a failed commit cannot return 200.
DbSession = Annotated[AsyncSession, Depends(get_db_session, scope="function")]
BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_auth_session(db_session: DbSession, credentials: BearerCredentials, now: Now) -> AuthSession:
    if credentials is None:
        raise AuthenticationError(CommonErrorCode.UNAUTHENTICATED, "Authorization header has no bearer token")
    return await authenticate_token(db_session, token=credentials.credentials, now=now)


CurrentAuthSession = Annotated[AuthSession, Depends(get_auth_session)]


def require_role(*roles: Role) -> Callable[[AuthSession], Awaitable[Person]]:
    """Return a dependency that accepts a person with any of `roles`."""

    async def get_authorized_person(auth_session: CurrentAuthSession) -> Person:
        if not any(role in auth_session.person.roles for role in roles):
            raise ForbiddenError(f"role={' or '.join(roles)} is required")
        return auth_session.person

    return get_authorized_person


CurrentPerson = Annotated[Person, Depends(require_role(Role.STAFF))]
OfficeAdmin = Annotated[Person, Depends(require_role(Role.OFFICE_ADMIN))]
AffairsManager = Annotated[Person, Depends(require_role(Role.AFFAIRS_MANAGER))]
AnyAdmin = Annotated[Person, Depends(require_role(Role.OFFICE_ADMIN, Role.AFFAIRS_MANAGER))]
