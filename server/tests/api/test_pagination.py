import pytest
from sqlalchemy import select

from refolo.accounts.models import User
from refolo.api.pagination import paginate
from refolo.clock import get_current_time
from refolo.errors import InvalidInputError
from tests.support.factories import UserFactory

SORT_COLUMNS = [User.created_at, User.id]


def test_pages_cover_rows_with_equal_times_once():
    users = UserFactory.create_batch(3, created_at=get_current_time())

    first_page = paginate(select(User), SORT_COLUMNS, limit=2)
    second_page = paginate(select(User), SORT_COLUMNS, limit=2, cursor=first_page.next_cursor)

    expected_users = sorted(users, key=lambda user: user.id, reverse=True)
    assert [*first_page.items, *second_page.items] == expected_users


def test_last_page_has_no_cursor():
    UserFactory.create_batch(2)

    assert paginate(select(User), SORT_COLUMNS, limit=2).next_cursor is None


def test_cursor_of_another_list_is_refused():
    UserFactory.create_batch(2)
    cursor = paginate(select(User), [User.id], limit=1).next_cursor

    with pytest.raises(InvalidInputError, match="cursor"):
        paginate(select(User), SORT_COLUMNS, cursor=cursor)
