from decimal import Decimal
from enum import StrEnum, auto

from sqlalchemy import CheckConstraint, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from heshu.core.database import Base

AGENCY_SETTINGS_ID = 1


class SmsFallbackScope(StrEnum):
    """The tasks for which an unfetched notification is followed by an SMS."""

    OFF = auto()
    URGENT = auto()
    ALL = auto()


class AgencySettings(Base):
    """The single row that the first migration inserts with its defaults."""

    __tablename__ = "agency_settings"
    __table_args__ = (CheckConstraint(f"id = {AGENCY_SETTINGS_ID}", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    name: Mapped[str]
    support_phone: Mapped[str]
    sms_signature: Mapped[str]
    sms_unit_price: Mapped[Decimal] = mapped_column(Numeric(6, 4))
    sms_fallback_scope: Mapped[SmsFallbackScope]
    # The active worker copies this from its gateway, so that web processes count segments as it sends them.
    has_trailing_signature: Mapped[bool] = mapped_column(server_default="false")
