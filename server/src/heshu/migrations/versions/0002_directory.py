"""Create the tables of `directory`."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "departments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("tree_order", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["parent_id"], ["departments.id"], name=op.f("fk_departments_parent_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_departments")),
        sa.UniqueConstraint(
            "parent_id", "name", name=op.f("uq_departments_parent_id_name"), postgresql_nulls_not_distinct=True
        ),
    )
    op.create_table(
        "directory_revision",
        sa.Column("revision", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("revision", name=op.f("pk_directory_revision")),
    )
    op.create_table(
        "people",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_pinyin", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("department_id", sa.Uuid(), nullable=True),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("office_phone", sa.Text(), nullable=False),
        sa.Column("duties", sa.Text(), nullable=False),
        sa.Column("is_leader", sa.Boolean(), nullable=False),
        sa.Column(
            "roles",
            postgresql.ARRAY(
                sa.Enum("staff", "officeAdmin", "affairsManager", name="role", native_enum=False, length=40)
            ),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("phone ~ '^1[0-9]{10}$'", name=op.f("ck_people_phone_format")),
        sa.CheckConstraint("phone IS NOT NULL OR NOT active", name=op.f("ck_people_active_requires_phone")),
        sa.ForeignKeyConstraint(
            ["department_id"], ["departments.id"], name=op.f("fk_people_department_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_people")),
    )
    op.create_index(op.f("ix_people_department_id_sort_order"), "people", ["department_id", "sort_order"], unique=False)
    op.create_index(op.f("ix_people_active"), "people", ["active"])
    op.create_index(op.f("ix_people_phone"), "people", ["phone"], unique=True, postgresql_where="phone IS NOT NULL")
    op.execute("INSERT INTO directory_revision (revision) VALUES ('0')")
    op.execute(
        """
        CREATE FUNCTION update_directory_revision() RETURNS trigger LANGUAGE plpgsql AS $$
        DECLARE
            -- Constant within a transaction, so that a bulk import writes the row once.
            new_revision text := extract(epoch FROM transaction_timestamp()) || '-' || pg_current_xact_id();
        BEGIN
            UPDATE directory_revision SET revision = new_revision WHERE revision <> new_revision;
            RETURN NULL;
        END $$;

        CREATE TRIGGER update_directory_revision AFTER INSERT OR UPDATE OR DELETE ON people
        FOR EACH STATEMENT EXECUTE FUNCTION update_directory_revision();

        CREATE TRIGGER update_directory_revision AFTER INSERT OR UPDATE OR DELETE ON departments
        FOR EACH STATEMENT EXECUTE FUNCTION update_directory_revision();
        """
    )
