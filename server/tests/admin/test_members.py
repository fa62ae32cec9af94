from refolo.accounts.models import UserStatus
from refolo.extensions import db
from tests.support.factories import AdFactory, UserFactory


def test_search_matches_name_or_address(staff_client):
    UserFactory(display_name="Marina Bianchi")
    UserFactory(display_name="Luca", email="marina@example.org")
    UserFactory(display_name="Paolo")

    page = staff_client.read_page("/admin/members/?search=MARINA")

    assert "2 members" in page
    assert "Paolo" not in page


def test_deleted_account_is_not_listed(staff_client):
    UserFactory(status=UserStatus.DELETED, email=None, display_name=None)

    assert "Deleted member" not in staff_client.read_page("/admin/members/")


def test_details_count_visible_posts(staff_client, member):
    AdFactory.create_batch(2, user=member)

    assert "Market ads2 visible" in staff_client.read_page(
        f"/admin/members/details/?id={member.id}"
    )


def test_suspension_asks_first(staff_client, client, member, member_headers):
    page = staff_client.read_page(f"/admin/members/suspend/?id={member.id}")

    assert f"Suspend {member.display_name}?" in page
    assert client.get("/me", headers=member_headers).status_code == 200


def test_suspension_signs_the_member_out(staff_client, client, member, member_headers):
    staff_client.post(f"/admin/members/suspend/?id={member.id}")

    assert client.get("/me", headers=member_headers).status_code == 401


def test_reinstatement_is_applied_and_recorded(staff_client):
    member = UserFactory(status=UserStatus.SUSPENDED)

    staff_client.post(f"/admin/members/reinstate/?id={member.id}")

    page = staff_client.read_page(f"/admin/members/details/?id={member.id}")
    assert "Status Active" in page
    assert "Reinstated By Editor" in page


def test_staff_cannot_suspend_themselves(staff_client, editor):
    response = staff_client.post(f"/admin/members/suspend/?id={editor.id}")

    db.session.refresh(editor)
    assert (response.status_code, editor.status) == (422, UserStatus.ACTIVE)
