import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Body, Caption, Row } from '../../../components'
import { TightText } from '../../../components/TightText'
import { colors, space } from '../../../theme'

export interface Column {
  title: string
  /** Its share of the width. */
  flex?: number
  isText?: boolean
}

interface Props {
  label: string
  columns: Column[]
  rows: { cells: string[]; isMarked?: boolean }[]
}

/** Words sit at the left and figures at the right. */
export function Table({ label, columns, rows }: Props): ReactElement {
  const looks = columns.map(({ flex = 1, isText }) => [{ flex }, !isText && styles.figure])
  return (
    <TightText columns>
      <View role="table" aria-label={label}>
        <Row role="row" style={styles.head}>
          {columns.map(({ title }, index) => (
            <Caption key={title} bold role="columnheader" style={looks[index]}>
              {title}
            </Caption>
          ))}
        </Row>
        {rows.map(({ cells, isMarked }, row) => (
          <Row key={row} role="row" style={[styles.row, isMarked && styles.marked]}>
            {cells.map((cell, index) => (
              <Body key={index} role="cell" bold={isMarked} style={[styles.cell, looks[index]]}>
                {cell}
              </Body>
            ))}
          </Row>
        ))}
      </View>
    </TightText>
  )
}

const styles = StyleSheet.create({
  head: { paddingBottom: space.xs },
  row: {
    alignItems: 'flex-start',
    marginHorizontal: -space.sm,
    padding: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  marked: { backgroundColor: colors.greenTint },
  cell: { fontSize: 15 },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
})
