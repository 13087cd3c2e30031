"""Import and export of the directory as a spreadsheet.

A file passes through `tables` (cells), `parsing` (rows), `planning` (what each row would change) and `importing`.
The server keeps nothing between the preview and the import: the client sends the rows back and they are planned again.
"""
