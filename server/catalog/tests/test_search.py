import pytest

from catalog.tests.support import (
    ISBN,
    add_editions,
    add_entry,
    add_titles,
    search_entries,
    search_titles,
    send_search,
)
from tests.support import get_error, get_field_errors


@pytest.fixture
def classics(db):
    add_entry("The Cat in the Hat", "Dr. Seuss")
    add_entry("Charlotte's Web", "E. B. White")
    add_entry("The Hobbit", "J. R. R. Tolkien")
    add_entry("Émile & the Detectives", "Erich Kästner")
    add_entry("西游记", "吴承恩")
    add_entry("哈利·波特与魔法石", "罗琳")


@pytest.mark.parametrize(
    ("query", "expected_title"),
    [
        ("THE HOBBIT", "The Hobbit"),
        ("hóbbit", "The Hobbit"),
        ("\uff48\uff4f\uff42", "The Hobbit"),
        ("kastner", "Émile & the Detectives"),
        ("emile and the detectives", "Émile & the Detectives"),
        ("charlottes web", "Charlotte's Web"),
        ("charlotte\u2019s", "Charlotte's Web"),
        ("charlotte web", "Charlotte's Web"),
        ("the cat in the h", "The Cat in the Hat"),
        ("tolkien hobbit", "The Hobbit"),
        ("jrr tolkien", "The Hobbit"),
    ],
)
def test_a_query_matches_title_and_author_words(owner, classics, query, expected_title):
    assert search_titles(owner, query) == [expected_title]


@pytest.mark.parametrize(
    ("query", "expected_title"),
    [
        ("hobit", "The Hobbit"),
        ("hobbbit", "The Hobbit"),
        ("hobbet", "The Hobbit"),
        ("tolkein", "The Hobbit"),
        ("teh hobbit", "The Hobbit"),
        ("cta", "The Cat in the Hat"),
        ("sharlottes w", "Charlotte's Web"),
        ("hobbit by tolkien", "The Hobbit"),
        ("西游纪", "西游记"),
    ],
)
def test_a_small_typo_is_tolerated(owner, classics, query, expected_title):
    assert search_titles(owner, query) == [expected_title]


def test_a_typo_that_is_another_word_is_tolerated(owner):
    add_titles(["Letters from Home", "Form and Function"])
    assert search_titles(owner, "letters form home") == ["Letters from Home"]


def test_a_query_that_matches_is_not_corrected(owner):
    add_titles(["Holes", "Homes"])
    assert search_titles(owner, "holes") == ["Holes"]


@pytest.mark.parametrize(
    ("query", "expected_title"),
    [
        ("游", "西游记"),
        ("游记", "西游记"),
        ("承恩 西游", "西游记"),
        ("吴承恩西游记", "西游记"),
        ("魔法", "哈利·波特与魔法石"),
        ("哈利波特", "哈利·波特与魔法石"),
    ],
)
def test_a_query_matches_inside_chinese_text(owner, classics, query, expected_title):
    assert search_titles(owner, query) == [expected_title]


def test_adjacent_chinese_characters_exclude_scattered_ones(owner):
    add_titles(["小王子", "子非王"])
    assert search_titles(owner, "王子") == ["小王子"]


@pytest.mark.parametrize("query", ["", " ", "%", "*", "hobbit seuss", "'); DROP TABLE x; --", "📚"])
def test_a_query_without_matches_gives_no_entries(owner, classics, query):
    assert search_titles(owner, query) == []


def test_the_exact_title_comes_first(owner):
    add_entry("The Garden Party", is_starter=True)
    add_titles([f"Garden {index}" for index in range(300)])
    add_entry("The Garden")
    assert search_titles(owner, "garden")[0] == "The Garden"


def test_a_starter_book_comes_before_imported_ones(owner):
    add_titles([f"Garden {index}" for index in range(300)])
    add_entry("The Secret Garden", is_starter=True)
    assert search_titles(owner, "garden")[0] == "The Secret Garden"


def test_a_work_with_many_editions_comes_before_obscure_ones(owner):
    add_titles([f"Garden {index}" for index in range(300)])
    add_editions("Midnight Garden", "Pearce", range(5))
    assert search_titles(owner, "garden")[0] == "Midnight Garden"


def test_a_whole_word_comes_before_a_prefix(owner):
    add_titles([f"Catalog {index}" for index in range(300)])
    add_entry("Millions of Cat Tales")
    assert search_titles(owner, "cat")[0] == "Millions of Cat Tales"


def test_a_match_in_the_title_comes_before_one_in_the_author(owner):
    add_entry("三字经", "王应麟")
    add_entry("小王子")
    assert search_titles(owner, "王") == ["小王子", "三字经"]


def test_editions_of_one_work_give_one_entry(owner):
    add_editions("The Hobbit", "J. R. R. Tolkien", range(150))
    add_editions("Hobbit (Middle-earth, #0)", "Tolkien, J.R.R.", range(150, 300))
    add_entry("Hobbit Recipes")
    assert search_titles(owner, "hobbit") == ["The Hobbit", "Hobbit Recipes"]


def test_the_starter_edition_represents_its_work(owner):
    add_entry("Matilda", "Roald Dahl", isbn=ISBN, is_starter=True)
    add_editions("Matilda", "Roald Dahl", range(3))
    assert [entry["isbn"] for entry in search_entries(owner, "matilda")] == [ISBN]


def test_one_title_by_two_authors_gives_two_entries(owner):
    add_entry("Poems", "Emily Dickinson")
    add_entry("Poems", "Robert Frost")
    assert search_titles(owner, "poems") == ["Poems", "Poems"]


def test_a_search_gives_at_most_20_entries(owner):
    add_titles([f"Garden {index}" for index in range(30)])
    assert len(search_entries(owner, "garden")) == 20


@pytest.mark.parametrize(("query", "expected_code"), [("a" * 301, "too_long"), ("\0", "invalid")])
def test_an_invalid_query_is_refused(owner, query, expected_code):
    assert get_field_errors(send_search(owner, query)) == {"query": expected_code}


def test_a_search_needs_a_family(newcomer):
    assert get_error(send_search(newcomer, "hobbit")) == (403, "no_family")
