from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent / "data"
CHINESE_ENTRIES_PATH = DATA_DIRECTORY / "chinese.tsv.gz"
ENGLISH_ENTRIES_PATH = DATA_DIRECTORY / "english.tsv.gz"
IRREGULAR_FORMS_PATH = DATA_DIRECTORY / "irregular_forms.json"
FUNCTION_WORDS_PATH = DATA_DIRECTORY / "function_words.tsv"

# Rows of `DictionaryEntry` in the text format of PostgreSQL's COPY.
ENTRY_PATHS = (CHINESE_ENTRIES_PATH, ENGLISH_ENTRIES_PATH)
