"""Writes the word frequencies of wordfreq and the form tables of simplemma as tab-separated text."""
import sys
from pathlib import Path

from simplemma.strategies.dictionaries import DefaultDictionaryFactory
from wordfreq import get_frequency_dict


def write(path, table):
    with path.open("w", encoding="utf-8") as file:
        file.writelines(f"{key}\t{value}\n" for key, value in table.items())


folder = Path(sys.argv[1])
folder.mkdir(parents=True, exist_ok=True)
for lang in sys.argv[2:]:
    write(folder / f"{lang}.frequencies.tsv", get_frequency_dict(lang))
    write(folder / f"{lang}.forms.tsv", DefaultDictionaryFactory(cache_max_size=1).get_dictionary(lang))
