"""Create the tables of `agency` and `audit`."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "agency_settings",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("support_phone", sa.Text(), nullable=False),
        sa.Column("sms_signature", sa.Text(), nullable=False),
        sa.Column("sms_unit_price", sa.Numeric(precision=6, scale=4), nullable=False),
        sa.Column(
            "sms_fallback_scope",
            sa.Enum("off", "urgent", "all", name="smsfallbackscope", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("has_trailing_signature", sa.Boolean(), server_default="false", nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_agency_settings_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_agency_settings")),
    )
    op.create_table(
        "audit_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "signed_in",
                "signed_out",
                "auth_sessions_revoked",
                "sign_in_code_issued",
                "person_created",
                "person_updated",
                "person_deactivated",
                "person_reactivated",
                "people_reordered",
                "department_created",
                "department_updated",
                "department_deleted",
                "departments_reordered",
                "roster_imported",
                "handover_completed",
                "settings_updated",
                "document_purged",
                "odometer_readings_corrected",
                "meeting_sent",
                "meeting_resent",
                "meeting_amended",
                "meeting_cancelled",
                "meeting_invitees_added",
                "test_sms_sent",
                "door_created",
                "door_updated",
                "reader_key_rotated",
                "access_granted",
                "access_revoked",
                "directory_exported",
                "tally_exported",
                "vehicle_usage_exported",
                "meal_counts_exported",
                "access_events_exported",
                name="auditaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("actor_name", sa.Text(), nullable=True),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("subject_name", sa.Text(), nullable=True),
        sa.Column("before", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("after", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_events")),
    )
    op.create_index(op.f("ix_audit_events_action_at_id"), "audit_events", ["action", "at", "id"], unique=False)
    op.create_index(op.f("ix_audit_events_actor_id_at_id"), "audit_events", ["actor_id", "at", "id"], unique=False)
    op.create_index(op.f("ix_audit_events_at_id"), "audit_events", ["at", "id"], unique=False)
    op.create_index(op.f("ix_audit_events_subject_id_at_id"), "audit_events", ["subject_id", "at", "id"], unique=False)
    op.execute(
        "INSERT INTO agency_settings (id, name, support_phone, sms_signature, sms_unit_price, sms_fallback_scope)"
        " VALUES (1, '', '', '合署', 0.06, 'urgent')"
    )
    op.execute(
        "CREATE FUNCTION reject_audit_event_change() RETURNS trigger LANGUAGE plpgsql AS"
        " $$ BEGIN RAISE EXCEPTION 'audit_events is append-only'; END $$"
    )
    op.execute(
        "CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events"
        " FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_event_change()"
    )
