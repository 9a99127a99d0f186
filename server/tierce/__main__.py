from tierce.cli import cli

cli(prog_name="python -m tierce")
