"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "ads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("action_label", sa.Text(), nullable=False),
        sa.Column("target_path", sa.Text(), nullable=False),
        sa.Column(
            "cover",
            sa.Enum(
                "straight",
                "waves",
                "curls",
                "coils",
                "zigzags",
                "color",
                "braids",
                "droplets",
                "oil",
                "ripples",
                "bubbles",
                "foam",
                "leaves",
                "flowers",
                "heat",
                "molecules",
                "bottles",
                "labels",
                name="cover",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "target_path ~ '^/[a-z][A-Za-z0-9/?=&_-]*$'", name=op.f("ck_ads_target_path")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ads")),
    )
    op.create_table(
        "articles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("starter_key", sa.Text(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "cover",
            sa.Enum(
                "straight",
                "waves",
                "curls",
                "coils",
                "zigzags",
                "color",
                "braids",
                "droplets",
                "oil",
                "ripples",
                "bubbles",
                "foam",
                "leaves",
                "flowers",
                "heat",
                "molecules",
                "bottles",
                "labels",
                name="cover",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_trend", sa.Boolean(), nullable=False),
        sa.Column("feature_values", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reviewer_name", sa.Text(), nullable=True),
        sa.Column("reviewer_credential", sa.Text(), nullable=True),
        sa.Column("reviewed_on", sa.Date(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_articles")),
        sa.UniqueConstraint("starter_key", name=op.f("uq_articles_starter_key")),
    )
    op.create_index(op.f("ix_articles_published_at"), "articles", ["published_at"], unique=False)
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("editor_email", sa.Text(), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column(
            "subject_type",
            sa.Enum(
                "product",
                "ingredient",
                "rule",
                "label_entry",
                "profile_guide",
                "routine_advice",
                "article",
                "ad",
                "order",
                "shipping_rate",
                "import",
                "feedback",
                name="subjecttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Text(), nullable=False),
        sa.Column("subject_name", sa.Text(), nullable=False),
        sa.Column("changes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_created_at"), "audit_entries", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_subject_id"), "audit_entries", ["subject_id"], unique=False
    )
    op.create_table(
        "common_ingredients",
        sa.Column("ingredient_id", sa.Uuid(), nullable=False),
        sa.Column("product_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("ingredient_id", name=op.f("pk_common_ingredients")),
    )
    op.create_table(
        "dismissed_label_entries",
        sa.Column("text", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("text", name=op.f("pk_dismissed_label_entries")),
    )
    op.create_table(
        "editors",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_editors")),
        sa.UniqueConstraint("email", name=op.f("uq_editors_email")),
    )
    op.create_table(
        "feature_guides",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "feature",
            sa.Enum(
                "curl_pattern",
                "porosity",
                "density",
                "thickness",
                "elasticity",
                "damage",
                name="hairfeature",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("value", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("meaning", sa.Text(), nullable=False),
        sa.Column("care", sa.Text(), nullable=False),
        sa.Column("reviewer_name", sa.Text(), nullable=True),
        sa.Column("reviewer_credential", sa.Text(), nullable=True),
        sa.Column("reviewed_on", sa.Date(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feature_guides")),
        sa.UniqueConstraint("feature", "value", name=op.f("uq_feature_guides_feature_value")),
    )
    op.create_table(
        "ingredient_classes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("benefit", sa.Text(), nullable=False),
        sa.Column("drawback", sa.Text(), nullable=False),
        sa.Column("journey_avoid", sa.Boolean(), nullable=False),
        sa.Column("avoid_reason", sa.Text(), nullable=True),
        sa.Column("good_for", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("reviewer_name", sa.Text(), nullable=True),
        sa.Column("reviewer_credential", sa.Text(), nullable=True),
        sa.Column("reviewed_on", sa.Date(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ingredient_classes")),
        sa.UniqueConstraint("key", name=op.f("uq_ingredient_classes_key")),
    )
    op.create_table(
        "ingredient_library_version",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("token", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ingredient_library_version")),
    )
    op.create_table(
        "routine_advice",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column(
            "step",
            sa.Enum(
                "pre_wash",
                "shampoo",
                "mask",
                "conditioner",
                "leave_in",
                "styler",
                "drying",
                name="routinestep",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("feature_value", sa.Text(), nullable=True),
        sa.Column("priority", sa.Integer(), nullable=False),
        sa.Column("frequency", sa.Text(), nullable=True),
        sa.Column("technique", sa.Text(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("tip", sa.Text(), nullable=True),
        sa.Column("reviewer_name", sa.Text(), nullable=True),
        sa.Column("reviewer_credential", sa.Text(), nullable=True),
        sa.Column("reviewed_on", sa.Date(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_routine_advice")),
        sa.UniqueConstraint("key", name=op.f("uq_routine_advice_key")),
    )
    op.create_table(
        "search_terms",
        sa.Column("term", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("term", name=op.f("pk_search_terms")),
    )
    op.create_index(
        op.f("ix_search_terms_term"),
        "search_terms",
        ["term"],
        unique=False,
        postgresql_using="gist",
        postgresql_ops={"term": "gist_trgm_ops"},
    )
    op.create_table(
        "shipping_rates",
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("price_minor", sa.Integer(), nullable=False),
        sa.Column("min_days", sa.Integer(), nullable=False),
        sa.Column("max_days", sa.Integer(), nullable=False),
        sa.CheckConstraint("min_days BETWEEN 1 AND max_days", name=op.f("ck_shipping_rates_days")),
        sa.CheckConstraint("price_minor >= 0", name=op.f("ck_shipping_rates_price_minor")),
        sa.PrimaryKeyConstraint("country", name=op.f("pk_shipping_rates")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("gender", sa.Text(), nullable=True),
        sa.Column("chemically_treated", sa.Boolean(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("order_emails_enabled", sa.Boolean(), nullable=False),
        sa.Column("journey_emails_enabled", sa.Boolean(), nullable=False),
        sa.Column("run_out_emails_enabled", sa.Boolean(), nullable=False),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "addresses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("line1", sa.Text(), nullable=False),
        sa.Column("line2", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("region", sa.Text(), nullable=True),
        sa.Column("postal_code", sa.Text(), nullable=True),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_addresses_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_addresses")),
    )
    op.create_index(op.f("ix_addresses_user_id"), "addresses", ["user_id"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("rotated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("rotation_idempotency_key", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_rotated_at"), "auth_sessions", ["rotated_at"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "deletion_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_deletion_requests_user_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deletion_requests")),
        sa.UniqueConstraint("user_id", name=op.f("uq_deletion_requests_user_id")),
    )
    op.create_table(
        "editor_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("editor_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["editor_id"],
            ["editors.id"],
            name=op.f("fk_editor_sessions_editor_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_editor_sessions")),
    )
    op.create_index(
        op.f("ix_editor_sessions_editor_id"), "editor_sessions", ["editor_id"], unique=False
    )
    op.create_table(
        "exclusions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("groups", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("ingredient_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_exclusions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_exclusions")),
    )
    op.create_table(
        "hair_scans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=True),
        sa.Column(
            "curl_pattern",
            sa.Enum(
                "1",
                "2A",
                "2B",
                "2C",
                "3A",
                "3B",
                "3C",
                "4A",
                "4B",
                "4C",
                name="curlpattern",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "thickness",
            sa.Enum("fine", "medium", "coarse", name="thickness", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "damage",
            sa.Enum("none", "low", "medium", "high", name="damage", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("detected", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("confidence", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_styled", sa.Boolean(), nullable=False),
        sa.Column("confirmed_features", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_hair_scans_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hair_scans")),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_hair_scans_user_id_idempotency_key")
        ),
    )
    op.create_index(op.f("ix_hair_scans_user_id"), "hair_scans", ["user_id"], unique=False)
    op.create_table(
        "hair_test_results",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "porosity",
                "elasticity",
                "density",
                name="hairtesttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "value",
            sa.Enum(
                "low",
                "medium",
                "high",
                "unknown",
                name="hairtestlevel",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_hair_test_results_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hair_test_results")),
        sa.UniqueConstraint("user_id", "type", name=op.f("uq_hair_test_results_user_id_type")),
    )
    op.create_index(
        op.f("ix_hair_test_results_user_id"), "hair_test_results", ["user_id"], unique=False
    )
    op.create_table(
        "import_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=True),
        sa.Column("editor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "checking",
                "checked",
                "importing",
                "completed",
                "failed",
                name="importstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("error_message", sa.Text(), nullable=True),
        sa.Column("notes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("row_count", sa.Integer(), nullable=False),
        sa.Column("created_count", sa.Integer(), nullable=False),
        sa.Column("updated_count", sa.Integer(), nullable=False),
        sa.Column("unchanged_count", sa.Integer(), nullable=False),
        sa.Column("rejected_count", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["editor_id"],
            ["editors.id"],
            name=op.f("fk_import_jobs_editor_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_import_jobs")),
    )
    op.create_index(op.f("ix_import_jobs_editor_id"), "import_jobs", ["editor_id"], unique=False)
    op.create_table(
        "ingredients",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("inci_name", sa.Text(), nullable=False),
        sa.Column("common_name", sa.Text(), nullable=True),
        sa.Column("function", sa.Text(), nullable=False),
        sa.Column("explanation", sa.Text(), nullable=True),
        sa.Column("class_id", sa.Uuid(), nullable=True),
        sa.Column("safety_score", sa.Integer(), nullable=True),
        sa.Column("safety_basis", sa.Text(), nullable=True),
        sa.Column("banned_in_eu", sa.Boolean(), nullable=False),
        sa.Column("exclusion_groups", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("journey_avoid", sa.Boolean(), nullable=True),
        sa.Column("avoid_reason", sa.Text(), nullable=True),
        sa.Column("good_for", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("reviewer_name", sa.Text(), nullable=True),
        sa.Column("reviewer_credential", sa.Text(), nullable=True),
        sa.Column("reviewed_on", sa.Date(), nullable=True),
        sa.CheckConstraint(
            "safety_score BETWEEN 1 AND 10", name=op.f("ck_ingredients_safety_score")
        ),
        sa.ForeignKeyConstraint(
            ["class_id"], ["ingredient_classes.id"], name=op.f("fk_ingredients_class_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ingredients")),
        sa.UniqueConstraint("inci_name", name=op.f("uq_ingredients_inci_name")),
    )
    op.create_index(op.f("ix_ingredients_class_id"), "ingredients", ["class_id"], unique=False)
    op.create_table(
        "journeys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active", "paused", "completed", name="journeystate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("status_changed_at", sa.Date(), nullable=False),
        sa.Column("day_count_at_status_change", sa.Integer(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_journeys_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_journeys")),
    )
    op.create_index(
        "ix_journeys_one_unfinished",
        "journeys",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("status <> 'completed'"),
    )
    op.create_index(op.f("ix_journeys_user_id"), "journeys", ["user_id"], unique=False)
    op.create_table(
        "media_files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column(
            "purpose",
            sa.Enum(
                "scan",
                "check_in",
                "feedback",
                "public",
                name="mediapurpose",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("byte_count", sa.Integer(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(purpose = 'public') = (owner_id IS NULL)",
            name=op.f("ck_media_files_owner_of_private"),
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_media_files_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media_files")),
    )
    op.create_index(op.f("ix_media_files_owner_id"), "media_files", ["owner_id"], unique=False)
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "serial_number", sa.BigInteger(), sa.Identity(always=False, start=10001), nullable=False
        ),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("idempotency_key", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending_payment",
                "paid",
                "shipped",
                "delivered",
                "cancelled",
                "failed",
                name="orderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "address_values",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("address_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("shipping_minor", sa.BigInteger(), nullable=False),
        sa.Column("total_minor", sa.BigInteger(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("payment_ref", sa.Text(), nullable=True),
        sa.Column("tracking_number", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_orders_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint("serial_number", name=op.f("uq_orders_serial_number")),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_orders_user_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_orders_address_expires_at"), "orders", ["address_expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_orders_status_created_at"), "orders", ["status", "created_at"], unique=False
    )
    op.create_index(
        op.f("ix_orders_user_id_serial_number"),
        "orders",
        ["user_id", "serial_number"],
        unique=False,
    )
    op.create_index(
        "uq_orders_one_unpaid_per_user",
        "orders",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending_payment'"),
    )
    op.create_table(
        "outgoing_emails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("deduplication_key", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_outgoing_emails_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outgoing_emails")),
        sa.UniqueConstraint("deduplication_key", name=op.f("uq_outgoing_emails_deduplication_key")),
    )
    op.create_index(
        op.f("ix_outgoing_emails_next_attempt_at"),
        "outgoing_emails",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_outgoing_emails_user_id"), "outgoing_emails", ["user_id"], unique=False
    )
    op.create_table(
        "feedback",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "category",
            sa.Enum("idea", "bug", "other", name="feedbackcategory", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("screenshot_id", sa.Uuid(), nullable=True),
        sa.Column("is_resolved", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["screenshot_id"], ["media_files.id"], name=op.f("fk_feedback_screenshot_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_feedback_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feedback")),
    )
    op.create_index(op.f("ix_feedback_screenshot_id"), "feedback", ["screenshot_id"], unique=False)
    op.create_index(op.f("ix_feedback_user_id"), "feedback", ["user_id"], unique=False)
    op.create_table(
        "hair_profiles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "cause",
            sa.Enum(
                "scan",
                "correction",
                "test",
                "treatment",
                name="versioncause",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("scan_id", sa.Uuid(), nullable=False),
        sa.Column(
            "curl_pattern",
            sa.Enum(
                "1",
                "2A",
                "2B",
                "2C",
                "3A",
                "3B",
                "3C",
                "4A",
                "4B",
                "4C",
                name="curlpattern",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "thickness",
            sa.Enum("fine", "medium", "coarse", name="thickness", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "damage",
            sa.Enum("none", "low", "medium", "high", name="damage", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "porosity",
            sa.Enum(
                "low",
                "medium",
                "high",
                "unknown",
                name="hairtestlevel",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "elasticity",
            sa.Enum(
                "low",
                "medium",
                "high",
                "unknown",
                name="hairtestlevel",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "density",
            sa.Enum(
                "low",
                "medium",
                "high",
                "unknown",
                name="hairtestlevel",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("chemically_treated", sa.Boolean(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["scan_id"],
            ["hair_scans.id"],
            name=op.f("fk_hair_profiles_scan_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_hair_profiles_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hair_profiles")),
        sa.UniqueConstraint("user_id", "version", name=op.f("uq_hair_profiles_user_id_version")),
    )
    op.create_index(op.f("ix_hair_profiles_scan_id"), "hair_profiles", ["scan_id"], unique=False)
    op.create_index(op.f("ix_hair_profiles_user_id"), "hair_profiles", ["user_id"], unique=False)
    op.create_table(
        "import_batches",
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("batch_index", sa.Integer(), nullable=False),
        sa.Column("rows", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["job_id"],
            ["import_jobs.id"],
            name=op.f("fk_import_batches_job_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("job_id", "batch_index", name=op.f("pk_import_batches")),
    )
    op.create_table(
        "import_issues",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("row_number", sa.Integer(), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("is_warning", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["job_id"], ["import_jobs.id"], name=op.f("fk_import_issues_job_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_import_issues")),
    )
    op.create_index(
        op.f("ix_import_issues_job_id_is_warning_row_number"),
        "import_issues",
        ["job_id", "is_warning", "row_number"],
        unique=False,
    )
    op.create_table(
        "ingredient_aliases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("ingredient_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["ingredient_id"],
            ["ingredients.id"],
            name=op.f("fk_ingredient_aliases_ingredient_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ingredient_aliases")),
        sa.UniqueConstraint("name", name=op.f("uq_ingredient_aliases_name")),
    )
    op.create_index(
        op.f("ix_ingredient_aliases_ingredient_id"),
        "ingredient_aliases",
        ["ingredient_id"],
        unique=False,
    )
    op.create_table(
        "journey_check_ins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("journey_id", sa.Uuid(), nullable=False),
        sa.Column("checked_in_at", sa.Date(), nullable=False),
        sa.Column("day_count", sa.Integer(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["journey_id"],
            ["journeys.id"],
            name=op.f("fk_journey_check_ins_journey_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["media_files.id"], name=op.f("fk_journey_check_ins_photo_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_journey_check_ins")),
    )
    op.create_index(
        op.f("ix_journey_check_ins_journey_id"), "journey_check_ins", ["journey_id"], unique=False
    )
    op.create_index(
        op.f("ix_journey_check_ins_photo_id"), "journey_check_ins", ["photo_id"], unique=False
    )
    op.create_table(
        "order_events",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("event_index", sa.Integer(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "placed",
                "payment_succeeded",
                "payment_declined",
                "payment_mismatched",
                "expired",
                "cancelled",
                "replaced",
                "shipped",
                "delivered",
                name="ordereventtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending_payment",
                "paid",
                "shipped",
                "delivered",
                "cancelled",
                "failed",
                name="orderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_order_events_order_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("order_id", "event_index", name=op.f("pk_order_events")),
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "processing",
                "succeeded",
                "declined",
                "voided",
                name="paymentstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("page_url", sa.Text(), nullable=True),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_payments_order_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
        sa.UniqueConstraint("reference", name=op.f("uq_payments_reference")),
    )
    op.create_index(
        op.f("ix_payments_next_check_at"),
        "payments",
        ["next_check_at"],
        unique=False,
        postgresql_where=sa.text("next_check_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_payments_order_id"), "payments", ["order_id"], unique=False)
    op.create_table(
        "products",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("brand", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "shampoo",
                "conditioner",
                "mask",
                "leave_in",
                "styler",
                "oil",
                name="productcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("label_text", sa.Text(), nullable=False),
        sa.Column("barcode", sa.Text(), nullable=True),
        sa.Column("gtin", sa.Text(), nullable=True),
        sa.Column("pack_size_ml", sa.Integer(), nullable=True),
        sa.Column("price_minor", sa.Integer(), nullable=True),
        sa.Column("stock", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("source_credit", sa.Text(), nullable=True),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "owner_id IS NULL OR price_minor IS NULL", name=op.f("ck_products_private_has_no_price")
        ),
        sa.CheckConstraint("pack_size_ml > 0", name=op.f("ck_products_pack_size_ml")),
        sa.CheckConstraint("price_minor > 0", name=op.f("ck_products_price_minor")),
        sa.CheckConstraint("stock >= 0", name=op.f("ck_products_stock")),
        sa.ForeignKeyConstraint(
            ["image_id"], ["media_files.id"], name=op.f("fk_products_image_id")
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_products_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
        sa.UniqueConstraint("gtin", "owner_id", name=op.f("uq_products_gtin_owner_id")),
    )
    op.create_index(
        op.f("ix_products_gtin"),
        "products",
        ["gtin"],
        unique=True,
        postgresql_where=sa.text("owner_id IS NULL"),
    )
    op.create_index(op.f("ix_products_image_id"), "products", ["image_id"], unique=False)
    op.create_index(op.f("ix_products_owner_id"), "products", ["owner_id"], unique=False)
    op.create_table(
        "scan_photos",
        sa.Column("scan_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("media_file_id", sa.Uuid(), nullable=False),
        sa.Column("hair_region", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["media_file_id"], ["media_files.id"], name=op.f("fk_scan_photos_media_file_id")
        ),
        sa.ForeignKeyConstraint(
            ["scan_id"], ["hair_scans.id"], name=op.f("fk_scan_photos_scan_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("scan_id", "index", name=op.f("pk_scan_photos")),
    )
    op.create_index(
        op.f("ix_scan_photos_media_file_id"), "scan_photos", ["media_file_id"], unique=False
    )
    op.create_table(
        "cart_items",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("quantity BETWEEN 1 AND 10", name=op.f("ck_cart_items_quantity")),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["products.id"],
            name=op.f("fk_cart_items_product_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_cart_items_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "product_id", name=op.f("pk_cart_items")),
    )
    op.create_index(op.f("ix_cart_items_product_id"), "cart_items", ["product_id"], unique=False)
    op.create_table(
        "order_items",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("line_index", sa.Integer(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("brand", sa.Text(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("price_minor", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_order_items_order_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_order_items_product_id")
        ),
        sa.PrimaryKeyConstraint("order_id", "line_index", name=op.f("pk_order_items")),
    )
    op.create_index(op.f("ix_order_items_product_id"), "order_items", ["product_id"], unique=False)
    op.create_table(
        "payment_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "processing",
                "succeeded",
                "declined",
                "voided",
                name="paymentstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["payment_id"],
            ["payments.id"],
            name=op.f("fk_payment_events_payment_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment_events")),
    )
    op.create_index(
        op.f("ix_payment_events_payment_id"), "payment_events", ["payment_id"], unique=False
    )
    op.create_table(
        "product_contributions",
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("curl_1", sa.SmallInteger(), nullable=False),
        sa.Column("curl_2", sa.SmallInteger(), nullable=False),
        sa.Column("curl_3", sa.SmallInteger(), nullable=False),
        sa.Column("curl_4", sa.SmallInteger(), nullable=False),
        sa.Column("thickness_fine", sa.SmallInteger(), nullable=False),
        sa.Column("thickness_medium", sa.SmallInteger(), nullable=False),
        sa.Column("thickness_coarse", sa.SmallInteger(), nullable=False),
        sa.Column("damage_none", sa.SmallInteger(), nullable=False),
        sa.Column("damage_low", sa.SmallInteger(), nullable=False),
        sa.Column("damage_medium", sa.SmallInteger(), nullable=False),
        sa.Column("damage_high", sa.SmallInteger(), nullable=False),
        sa.Column("porosity_low", sa.SmallInteger(), nullable=False),
        sa.Column("porosity_medium", sa.SmallInteger(), nullable=False),
        sa.Column("porosity_high", sa.SmallInteger(), nullable=False),
        sa.Column("elasticity_low", sa.SmallInteger(), nullable=False),
        sa.Column("elasticity_medium", sa.SmallInteger(), nullable=False),
        sa.Column("elasticity_high", sa.SmallInteger(), nullable=False),
        sa.Column("density_low", sa.SmallInteger(), nullable=False),
        sa.Column("density_medium", sa.SmallInteger(), nullable=False),
        sa.Column("density_high", sa.SmallInteger(), nullable=False),
        sa.Column("treated_yes", sa.SmallInteger(), nullable=False),
        sa.Column("treated_no", sa.SmallInteger(), nullable=False),
        sa.Column("journey_avoid_count", sa.SmallInteger(), nullable=False),
        sa.Column("is_scored", sa.Boolean(), nullable=False),
        sa.Column("exclusion_group_mask", sa.SmallInteger(), nullable=False),
        sa.Column("is_banned_in_eu", sa.Boolean(), nullable=False),
        sa.Column("is_fully_recognized", sa.Boolean(), nullable=False),
        sa.Column("is_listed", sa.Boolean(), nullable=False),
        sa.Column("price_minor", sa.Integer(), nullable=True),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(collation="C"), nullable=False),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["products.id"],
            name=op.f("fk_product_contributions_product_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("product_id", name=op.f("pk_product_contributions")),
    )
    op.create_index(
        "ix_product_contributions_alphabetical",
        "product_contributions",
        ["search_text", "product_id"],
        unique=False,
    )
    op.create_index(
        "ix_product_contributions_filters",
        "product_contributions",
        ["category", "price_minor", "journey_avoid_count", "is_fully_recognized"],
        unique=False,
        postgresql_where=sa.text("is_listed"),
    )
    op.create_index(
        "ix_product_contributions_ranking",
        "product_contributions",
        ["category"],
        unique=False,
        postgresql_include=[
            "product_id",
            "curl_1",
            "curl_2",
            "curl_3",
            "curl_4",
            "thickness_fine",
            "thickness_medium",
            "thickness_coarse",
            "damage_none",
            "damage_low",
            "damage_medium",
            "damage_high",
            "porosity_low",
            "porosity_medium",
            "porosity_high",
            "elasticity_low",
            "elasticity_medium",
            "elasticity_high",
            "density_low",
            "density_medium",
            "density_high",
            "treated_yes",
            "treated_no",
            "journey_avoid_count",
            "is_scored",
            "exclusion_group_mask",
            "is_banned_in_eu",
            "is_fully_recognized",
            "price_minor",
        ],
        postgresql_where=sa.text("is_listed"),
    )
    op.create_index(
        "ix_product_contributions_trigrams",
        "product_contributions",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "product_ingredients",
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("label_index", sa.SmallInteger(), nullable=False),
        sa.Column("ingredient_id", sa.Uuid(), nullable=True),
        sa.Column("raw_text", sa.Text(), nullable=False),
        sa.Column("is_corrected", sa.Boolean(), nullable=False),
        sa.Column("is_may_contain", sa.Boolean(), nullable=False),
        sa.Column("sources", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["ingredient_id"],
            ["ingredients.id"],
            name=op.f("fk_product_ingredients_ingredient_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["products.id"],
            name=op.f("fk_product_ingredients_product_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("product_id", "label_index", name=op.f("pk_product_ingredients")),
    )
    op.create_index(
        op.f("ix_product_ingredients_ingredient_id_product_id"),
        "product_ingredients",
        ["ingredient_id", "product_id"],
        unique=False,
    )
    op.create_table(
        "refunds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "succeeded", "failed", name="refundstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_refunds_payment_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refunds")),
        sa.UniqueConstraint("payment_id", name=op.f("uq_refunds_payment_id")),
        sa.UniqueConstraint("reference", name=op.f("uq_refunds_reference")),
    )
    op.create_index(
        op.f("ix_refunds_status_next_attempt_at"),
        "refunds",
        ["status", "next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "shelf_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "in_use", "used_up", "disliked", name="shelfstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("opened_at", sa.Date(), nullable=True),
        sa.Column("used_up_at", sa.Date(), nullable=True),
        sa.Column("pack_size_ml", sa.Integer(), nullable=True),
        sa.Column("measured_percent", sa.Integer(), nullable=True),
        sa.Column("measured_at", sa.Date(), nullable=True),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'used_up') = (used_up_at IS NOT NULL)",
            name=op.f("ck_shelf_items_used_up_at"),
        ),
        sa.CheckConstraint(
            "(measured_at IS NULL) = (measured_percent IS NULL)",
            name=op.f("ck_shelf_items_measured"),
        ),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["products.id"],
            name=op.f("fk_shelf_items_product_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_shelf_items_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shelf_items")),
    )
    op.create_index(op.f("ix_shelf_items_product_id"), "shelf_items", ["product_id"], unique=False)
    op.create_index(op.f("ix_shelf_items_user_id"), "shelf_items", ["user_id"], unique=False)
    op.create_table(
        "stale_products",
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["products.id"],
            name=op.f("fk_stale_products_product_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("product_id", name=op.f("pk_stale_products")),
    )


def downgrade() -> None:
    op.drop_table("stale_products")
    op.drop_index(op.f("ix_shelf_items_user_id"), table_name="shelf_items")
    op.drop_index(op.f("ix_shelf_items_product_id"), table_name="shelf_items")
    op.drop_table("shelf_items")
    op.drop_index(op.f("ix_refunds_status_next_attempt_at"), table_name="refunds")
    op.drop_table("refunds")
    op.drop_index(
        op.f("ix_product_ingredients_ingredient_id_product_id"), table_name="product_ingredients"
    )
    op.drop_table("product_ingredients")
    op.drop_index(
        "ix_product_contributions_trigrams",
        table_name="product_contributions",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(
        "ix_product_contributions_ranking",
        table_name="product_contributions",
        postgresql_include=[
            "product_id",
            "curl_1",
            "curl_2",
            "curl_3",
            "curl_4",
            "thickness_fine",
            "thickness_medium",
            "thickness_coarse",
            "damage_none",
            "damage_low",
            "damage_medium",
            "damage_high",
            "porosity_low",
            "porosity_medium",
            "porosity_high",
            "elasticity_low",
            "elasticity_medium",
            "elasticity_high",
            "density_low",
            "density_medium",
            "density_high",
            "treated_yes",
            "treated_no",
            "journey_avoid_count",
            "is_scored",
            "exclusion_group_mask",
            "is_banned_in_eu",
            "is_fully_recognized",
            "price_minor",
        ],
        postgresql_where=sa.text("is_listed"),
    )
    op.drop_index(
        "ix_product_contributions_filters",
        table_name="product_contributions",
        postgresql_where=sa.text("is_listed"),
    )
    op.drop_index("ix_product_contributions_alphabetical", table_name="product_contributions")
    op.drop_table("product_contributions")
    op.drop_index(op.f("ix_payment_events_payment_id"), table_name="payment_events")
    op.drop_table("payment_events")
    op.drop_index(op.f("ix_order_items_product_id"), table_name="order_items")
    op.drop_table("order_items")
    op.drop_index(op.f("ix_cart_items_product_id"), table_name="cart_items")
    op.drop_table("cart_items")
    op.drop_index(op.f("ix_scan_photos_media_file_id"), table_name="scan_photos")
    op.drop_table("scan_photos")
    op.drop_index(op.f("ix_products_owner_id"), table_name="products")
    op.drop_index(op.f("ix_products_image_id"), table_name="products")
    op.drop_index(
        op.f("ix_products_gtin"),
        table_name="products",
        postgresql_where=sa.text("owner_id IS NULL"),
    )
    op.drop_table("products")
    op.drop_index(op.f("ix_payments_order_id"), table_name="payments")
    op.drop_index(
        op.f("ix_payments_next_check_at"),
        table_name="payments",
        postgresql_where=sa.text("next_check_at IS NOT NULL"),
    )
    op.drop_table("payments")
    op.drop_table("order_events")
    op.drop_index(op.f("ix_journey_check_ins_photo_id"), table_name="journey_check_ins")
    op.drop_index(op.f("ix_journey_check_ins_journey_id"), table_name="journey_check_ins")
    op.drop_table("journey_check_ins")
    op.drop_index(op.f("ix_ingredient_aliases_ingredient_id"), table_name="ingredient_aliases")
    op.drop_table("ingredient_aliases")
    op.drop_index(op.f("ix_import_issues_job_id_is_warning_row_number"), table_name="import_issues")
    op.drop_table("import_issues")
    op.drop_table("import_batches")
    op.drop_index(op.f("ix_hair_profiles_user_id"), table_name="hair_profiles")
    op.drop_index(op.f("ix_hair_profiles_scan_id"), table_name="hair_profiles")
    op.drop_table("hair_profiles")
    op.drop_index(op.f("ix_feedback_user_id"), table_name="feedback")
    op.drop_index(op.f("ix_feedback_screenshot_id"), table_name="feedback")
    op.drop_table("feedback")
    op.drop_index(op.f("ix_outgoing_emails_user_id"), table_name="outgoing_emails")
    op.drop_index(
        op.f("ix_outgoing_emails_next_attempt_at"),
        table_name="outgoing_emails",
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.drop_table("outgoing_emails")
    op.drop_index(
        "uq_orders_one_unpaid_per_user",
        table_name="orders",
        postgresql_where=sa.text("status = 'pending_payment'"),
    )
    op.drop_index(op.f("ix_orders_user_id_serial_number"), table_name="orders")
    op.drop_index(op.f("ix_orders_status_created_at"), table_name="orders")
    op.drop_index(op.f("ix_orders_address_expires_at"), table_name="orders")
    op.drop_table("orders")
    op.drop_index(op.f("ix_media_files_owner_id"), table_name="media_files")
    op.drop_table("media_files")
    op.drop_index(op.f("ix_journeys_user_id"), table_name="journeys")
    op.drop_index(
        "ix_journeys_one_unfinished",
        table_name="journeys",
        postgresql_where=sa.text("status <> 'completed'"),
    )
    op.drop_table("journeys")
    op.drop_index(op.f("ix_ingredients_class_id"), table_name="ingredients")
    op.drop_table("ingredients")
    op.drop_index(op.f("ix_import_jobs_editor_id"), table_name="import_jobs")
    op.drop_table("import_jobs")
    op.drop_index(op.f("ix_hair_test_results_user_id"), table_name="hair_test_results")
    op.drop_table("hair_test_results")
    op.drop_index(op.f("ix_hair_scans_user_id"), table_name="hair_scans")
    op.drop_table("hair_scans")
    op.drop_table("exclusions")
    op.drop_index(op.f("ix_editor_sessions_editor_id"), table_name="editor_sessions")
    op.drop_table("editor_sessions")
    op.drop_table("deletion_requests")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_index(op.f("ix_auth_sessions_rotated_at"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_addresses_user_id"), table_name="addresses")
    op.drop_table("addresses")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
    op.drop_table("shipping_rates")
    op.drop_index(
        op.f("ix_search_terms_term"),
        table_name="search_terms",
        postgresql_using="gist",
        postgresql_ops={"term": "gist_trgm_ops"},
    )
    op.drop_table("search_terms")
    op.drop_table("routine_advice")
    op.drop_table("ingredient_library_version")
    op.drop_table("ingredient_classes")
    op.drop_table("feature_guides")
    op.drop_table("editors")
    op.drop_table("dismissed_label_entries")
    op.drop_table("common_ingredients")
    op.drop_index(op.f("ix_audit_entries_subject_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_created_at"), table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_index(op.f("ix_articles_published_at"), table_name="articles")
    op.drop_table("articles")
    op.drop_table("ads")
