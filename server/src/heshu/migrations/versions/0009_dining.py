"""Create the tables of `dining`."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "menus",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "meal", sa.Enum("breakfast", "lunch", "dinner", name="meal", native_enum=False, length=40), nullable=False
        ),
        sa.Column("items", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("cutoff_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_menus")),
        sa.UniqueConstraint("date", "meal", name=op.f("uq_menus_date_meal")),
    )
    op.create_table(
        "meal_bookings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("menu_id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state", sa.Enum("booked", "cancelled", name="bookingstate", native_enum=False, length=40), nullable=False
        ),
        sa.ForeignKeyConstraint(["menu_id"], ["menus.id"], name=op.f("fk_meal_bookings_menu_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["person_id"], ["people.id"], name=op.f("fk_meal_bookings_person_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_meal_bookings")),
        sa.UniqueConstraint("menu_id", "person_id", name=op.f("uq_meal_bookings_menu_id_person_id")),
    )
