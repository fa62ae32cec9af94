import pytest
from sqlalchemy import Text, cast, func, select

from refolo.accounts import tasks
from refolo.accounts.models import User
from refolo.accounts.service import delete_user, suspend_user, update_profile
from refolo.database import Base
from refolo.extensions import db
from refolo.magazine.models import Favourite, FavouriteType
from refolo.market.models import AdPhoto
from refolo.media.service import get_media_path
from refolo.messaging.models import Message
from refolo.moderation.blocks import block_user
from refolo.moderation.models import Report, ReportTargetType
from refolo.moderation.service import dismiss_reports
from tests.accounts.helpers import sign_in
from tests.alerts.factories import AlertNotificationFactory, WindAlertFactory
from tests.events.factories import SeasonEntryFactory
from tests.media.factories import create_photo
from tests.messaging.factories import create_message, create_thread, create_thread_between
from tests.moderation.factories import add_report, add_reports
from tests.support.client import create_auth_headers
from tests.support.factories import AdFactory, ConditionReportFactory, CrewPostFactory, UserFactory

PERSONAL_VALUES = {
    "email": "leaving@example.org",
    "display_name": "Leaving Member",
    "push_token": "leaving-phone-token",
}
# The columns that keep pointing at the anonymous `users` row.
RETAINED_COLUMNS = {
    "users.id",
    "messages.user_id",
    "threads.owner_id",
    "threads.initiator_id",
    "thread_memberships.peer_id",
    "moderation_actions.moderator_id",
}


@pytest.fixture
def member():
    return UserFactory(**PERSONAL_VALUES)


@pytest.fixture
def member_data(member, member_headers):
    """Reference `member` from every foreign key to `users`."""
    peer = UserFactory()
    ad = AdFactory(user=member, photos=[AdPhoto(position=0, media=create_photo(member))])
    ConditionReportFactory(user=member, photo=create_photo(member))
    create_photo(member)
    create_message(create_thread(peer, ad), member)
    create_message(create_thread_between(member, peer), member)
    CrewPostFactory(user=member)
    WindAlertFactory(user=member)
    AlertNotificationFactory(user=member)
    SeasonEntryFactory(user_id=member.id)
    db.session.add(Favourite(user_id=member.id, item_type=FavouriteType.ARTICLE, item_id="a1"))
    add_report(ReportTargetType.USER, peer, reporter=member)
    add_report(ReportTargetType.USER, member)
    dismiss_reports(ReportTargetType.USER, peer.id, moderator=member)
    block_user(member, UserFactory().id)
    block_user(UserFactory(), member.id)
    db.session.commit()


def delete_and_erase(client, user):
    client.delete("/me", headers=create_auth_headers(user))
    db.session.expire_all()
    tasks.erase_deleted_users()


def find_columns_containing(value):
    """Search every column of the schema, with or without a foreign key."""
    return {
        str(column)
        for table in Base.metadata.sorted_tables
        for column in table.columns
        if db.session.scalar(select(func.count()).where(cast(column, Text).contains(value)))
    }


def test_fixture_covers_every_foreign_key_to_users(member, member_data):
    """A new table with a user id fails here until `member_data` fills it."""
    referencing_columns = {
        str(foreign_key.parent)
        for table in Base.metadata.sorted_tables
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is User.__table__
    }

    assert referencing_columns - find_columns_containing(member.id) == set()


def test_every_user_id_column_has_foreign_key():
    unconstrained_columns = [
        str(column)
        for table in Base.metadata.sorted_tables
        for column in table.columns
        if column.name.endswith("user_id") and not column.foreign_keys
    ]

    assert unconstrained_columns == []


def test_erasure_leaves_user_id_only_in_retained_columns(client, member, member_data):
    delete_and_erase(client, member)

    assert find_columns_containing(member.id) == RETAINED_COLUMNS


@pytest.mark.parametrize("value", PERSONAL_VALUES.values())
def test_erasure_leaves_no_personal_value(client, member, member_data, value):
    delete_and_erase(client, member)

    assert find_columns_containing(value) == set()


def test_erasure_clears_a_name_that_a_concurrent_request_wrote(client, member, member_headers):
    client.delete("/me", headers=member_headers)
    update_profile(member, display_name="Late Name")
    db.session.commit()

    tasks.erase_deleted_users()

    assert find_columns_containing("Late Name") == set()


def test_erasure_deletes_only_own_files(client, config, member, member_data):
    other_photo = create_photo(UserFactory())

    delete_and_erase(client, member)

    remaining_paths = [path for path in config.media_directory.rglob("*") if path.is_file()]
    assert get_media_path(other_photo) in remaining_paths
    assert all(other_photo.id in path.name for path in remaining_paths)


def test_peer_keeps_messages(client, member, member_data):
    delete_and_erase(client, member)

    assert [message.user.display_name for message in db.session.scalars(select(Message))] == [
        None,
        None,
    ]


def test_deletion_does_not_restore_the_threads_of_a_suspended_member(client, member):
    peer = UserFactory()
    create_message(create_thread_between(member, peer), member)
    suspend_user(member)

    delete_user(member)
    db.session.commit()

    assert client.get("/threads", headers=create_auth_headers(peer)).json["items"] == []


def test_job_ignores_active_users(member, member_data):
    columns_before = find_columns_containing(member.id)

    tasks.erase_deleted_users()

    assert find_columns_containing(member.id) == columns_before


@pytest.mark.parametrize(
    ("factory", "path"), [(AdFactory, "/ads"), (CrewPostFactory, "/crew-posts")]
)
def test_content_disappears_before_job_runs(client, member, member_headers, factory, path):
    factory(user=member)

    client.delete("/me", headers=member_headers)

    assert client.get(path).json["items"] == []


def test_address_registers_again_as_new_user(client, mailer, member, member_headers):
    client.delete("/me", headers=member_headers)

    new_user = sign_in(client, mailer, PERSONAL_VALUES["email"]).json["user"]

    assert new_user["id"] != member.id
    assert new_user["isProfileComplete"] is False


def test_erasure_deletes_only_reports_about_erased_content(client, member):
    add_report(ReportTargetType.AD, AdFactory(user=member))
    other_report = add_report(ReportTargetType.AD, AdFactory())

    delete_and_erase(client, member)

    assert db.session.scalars(select(Report)).all() == [other_report]


@pytest.mark.parametrize(("erased_count", "expected_status"), [(2, 404), (3, 200)])
def test_hidden_item_returns_once_no_report_remains(client, erased_count, expected_status):
    ad = AdFactory()
    reports = add_reports(ReportTargetType.AD, ad, 3)
    add_report(ReportTargetType.AD, AdFactory())

    for reporter in [report.reporter for report in reports[:erased_count]]:
        delete_and_erase(client, reporter)

    assert client.get(f"/ads/{ad.id}").status_code == expected_status
