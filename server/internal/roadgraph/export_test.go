package roadgraph

var (
	EncodeFile    = encodeFile
	DecodeFile    = decodeFile
	PrependHeader = prependHeader
)
