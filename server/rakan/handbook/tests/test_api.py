import pytest

from rakan.handbook.tests.factories import DocumentFactory, PdfDocumentFactory


@pytest.fixture
def search_documents(create_client, employee):
    client = create_client(employee)
    return lambda **query: client.get("/documents", query).json()


def get_titles(items):
    return [item["title"] for item in items]


def test_list_is_ordered_by_category_then_title(search_documents):
    DocumentFactory(category="Safety", title="Fire drill")
    DocumentFactory(category="Leave", title="Sick leave")
    DocumentFactory(category="Leave", title="Annual leave")

    assert get_titles(search_documents()) == ["Annual leave", "Sick leave", "Fire drill"]


def test_category_filters_the_list(search_documents):
    DocumentFactory(category="Safety", title="Fire drill")
    DocumentFactory(category="Leave")

    assert get_titles(search_documents(category="safety")) == ["Fire drill"]


@pytest.mark.parametrize(
    ("search", "expected_titles"),
    [
        ("病假", ["请假须知"]),
        ("TUNTUT", ["Perbatuan"]),
        ("ｋａｄａｒ　sekilometer", ["Perbatuan"]),
        ("kadar 病假", []),
        ("secret-link", []),
        ("%", []),
    ],
)
def test_search_matches_every_term_anywhere_in_the_words(search_documents, search, expected_titles):
    DocumentFactory(title="请假须知", body_md="申请**病假**须附上病假单。")
    DocumentFactory(
        title="Perbatuan", body_md="[Kadar](https://a.example/secret-link) tuntutan sekilometer."
    )

    assert get_titles(search_documents(search=search)) == expected_titles


def test_search_matches_a_title_with_full_width_punctuation(search_documents):
    DocumentFactory(title="请假（病假）")

    assert get_titles(search_documents(search="请假（病假）")) == ["请假（病假）"]


def test_title_match_precedes_text_match(search_documents):
    DocumentFactory(title="Allowances", body_md="Parking is paid monthly.")
    DocumentFactory(title="Parking")

    assert get_titles(search_documents(search="parking")) == ["Parking", "Allowances"]


def test_snippet_starts_at_a_word_shortly_before_the_match(search_documents):
    DocumentFactory(body_md="Introduction. " * 20 + "Visitors must sign the register.")

    [item] = search_documents(search="register")

    assert item["snippet"] == "…Visitors must sign the register."


def test_search_with_a_nul_character_is_invalid(search_documents):
    assert search_documents(search="a\0")["fields"] == {"search": ["null_characters_not_allowed"]}


def test_any_employee_reads_a_pdf_document(create_client, employee):
    client = create_client(employee)

    file_url = client.get(f"/documents/{PdfDocumentFactory().id}").json()["fileUrl"]

    assert client.get(file_url).status_code == 200


@pytest.mark.parametrize("method", ["post", "put", "patch", "delete"])
def test_write_by_a_non_admin_is_forbidden(create_client, manager, method):
    send = getattr(create_client(manager), method)

    assert send(f"/documents/{DocumentFactory().id}", {}).status_code == 403


@pytest.mark.parametrize("search", ["", "days"])
def test_list_takes_one_query_after_authentication(
    search_documents, django_assert_num_queries, search
):
    DocumentFactory.create_batch(5)

    with django_assert_num_queries(2):
        search_documents(search=search)
