"""Create the tables of `vehicles`."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.create_table(
        "vehicles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("plate", sa.Text(), nullable=False),
        sa.Column("normalized_plate", sa.Text(), nullable=False),
        sa.Column("seats", sa.Integer(), nullable=False),
        sa.Column("odometer_km", sa.Integer(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vehicles")),
        sa.UniqueConstraint("normalized_plate", name=op.f("uq_vehicles_normalized_plate")),
    )
    op.create_table(
        "drivers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["person_id"], ["people.id"], name=op.f("fk_drivers_person_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_drivers")),
        sa.UniqueConstraint("person_id", name=op.f("uq_drivers_person_id")),
    )
    op.create_table(
        "vehicle_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("pickup_location", sa.Text(), nullable=False),
        sa.Column("destination", sa.Text(), nullable=False),
        sa.Column("passengers", sa.Integer(), nullable=False),
        sa.Column("purpose", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                "cancelled",
                "completed",
                name="vehiclerequeststate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=True),
        sa.Column("driver_id", sa.Uuid(), nullable=True),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("requeued_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("start_odometer_km", sa.Integer(), nullable=True),
        sa.Column("end_odometer_km", sa.Integer(), nullable=True),
        postgresql.ExcludeConstraint(
            (sa.column("driver_id"), "="),
            (sa.text("tstzrange(start_at, end_at)"), "&&"),
            where=sa.text("state = 'approved'"),
            using="gist",
            name="ex_vehicle_requests_driver_id",
        ),
        postgresql.ExcludeConstraint(
            (sa.column("vehicle_id"), "="),
            (sa.text("tstzrange(start_at, end_at)"), "&&"),
            where=sa.text("state = 'approved'"),
            using="gist",
            name="ex_vehicle_requests_vehicle_id",
        ),
        sa.CheckConstraint(
            "state NOT IN ('approved', 'completed') OR (vehicle_id IS NOT NULL AND driver_id IS NOT NULL)",
            name=op.f("ck_vehicle_requests_approval_requires_assignment"),
        ),
        sa.CheckConstraint("end_at > start_at", name=op.f("ck_vehicle_requests_positive_duration")),
        sa.ForeignKeyConstraint(["driver_id"], ["drivers.id"], name=op.f("fk_vehicle_requests_driver_id")),
        sa.ForeignKeyConstraint(["requester_id"], ["people.id"], name=op.f("fk_vehicle_requests_requester_id")),
        sa.ForeignKeyConstraint(["reviewer_id"], ["people.id"], name=op.f("fk_vehicle_requests_reviewer_id")),
        sa.ForeignKeyConstraint(["vehicle_id"], ["vehicles.id"], name=op.f("fk_vehicle_requests_vehicle_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vehicle_requests")),
    )
    op.create_index(
        op.f("ix_vehicle_requests_driver_id_start_at_id"),
        "vehicle_requests",
        ["driver_id", "start_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_vehicle_requests_requester_id_start_at_id"),
        "vehicle_requests",
        ["requester_id", "start_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_vehicle_requests_requester_id"),
        "vehicle_requests",
        ["requester_id"],
        postgresql_where="state IN ('pending', 'approved')",
    )
    op.create_index(op.f("ix_vehicle_requests_start_at_id"), "vehicle_requests", ["start_at", "id"], unique=False)
    op.create_index(
        op.f("ix_vehicle_requests_state_start_at_id"), "vehicle_requests", ["state", "start_at", "id"], unique=False
    )
