/** Returns markdown as plain text with its line breaks. Bullets become "•"; tags are left in place. */
export function stripMarkdown(markdown: string): string {
  return markdown
    .replace(/^[ \t|:]*(?:[-*_][ \t|:]*){3,}$\n?/gm, '')
    .replace(/^[ \t]*(?:#{1,6} |> ?)+/gm, '')
    .replace(/^([ \t]*)[-*+] /gm, '$1• ')
    .replace(/^\|(.*)\|$/gm, (_row, cells: string) => cells.replace(/ *\| */g, ' · ').trim())
    .replace(/!?\[([^[\]]*)\]\([^()]*\)/g, '$1')
    .replace(/(^|[\s(])_{1,3}([^_\n]+)_{1,3}/g, '$1$2')
    .replace(/( \* )|\*+|`+|~~/g, '$1');
}
