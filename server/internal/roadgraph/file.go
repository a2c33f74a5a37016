package roadgraph

import (
	"bytes"
	"encoding/binary"
	"encoding/gob"
	"errors"
	"fmt"
	"hash/crc32"
	"os"
)

// FileVersion changes whenever the layout or the meaning of Data does.
const FileVersion = 1

var fileSignature = [8]byte([]byte("CAMBERRG"))

// fileHeader precedes the gob encoding of Data.
type fileHeader struct {
	Signature    [8]byte
	Version      uint32
	PayloadCRC32 uint32
}

// Save writes the graph file at path. An existing file is replaced only by a complete one.
func (g *Graph) Save(path string) error {
	content, err := encodeFile(&g.Data)
	if err != nil {
		return fmt.Errorf("encode road graph: %w", err)
	}
	temporaryPath := path + ".tmp"
	defer os.Remove(temporaryPath)
	if err := os.WriteFile(temporaryPath, content, 0o644); err != nil {
		return fmt.Errorf("save road graph: %w", err)
	}
	return os.Rename(temporaryPath, path)
}

// Load reads the graph file at path.
func Load(path string) (*Graph, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, fmt.Errorf("load road graph: %w", err)
	}
	graph, err := decodeFile(content)
	if err != nil {
		return nil, fmt.Errorf("load road graph %q: %w; create it with `camber import-roads`", path, err)
	}
	return graph, nil
}

func encodeFile(data *Data) ([]byte, error) {
	var payload bytes.Buffer
	if err := gob.NewEncoder(&payload).Encode(data); err != nil {
		return nil, err
	}
	return prependHeader(payload.Bytes())
}

func prependHeader(payload []byte) ([]byte, error) {
	header := fileHeader{Signature: fileSignature, Version: FileVersion, PayloadCRC32: crc32.ChecksumIEEE(payload)}
	content, err := binary.Append(nil, binary.BigEndian, header)
	return append(content, payload...), err
}

func decodeFile(content []byte) (*Graph, error) {
	var header fileHeader
	headerSize, err := binary.Decode(content, binary.BigEndian, &header)
	if err != nil || header.Signature != fileSignature {
		return nil, errors.New("not a road graph file")
	}
	if header.Version != FileVersion {
		return nil, fmt.Errorf("file version is %d, expected %d", header.Version, FileVersion)
	}
	payload := content[headerSize:]
	if crc32.ChecksumIEEE(payload) != header.PayloadCRC32 {
		return nil, errors.New("checksum mismatch: the file is truncated or corrupt")
	}
	var data Data
	if err := gob.NewDecoder(bytes.NewReader(payload)).Decode(&data); err != nil {
		return nil, fmt.Errorf("invalid content: %w", err)
	}
	if err := data.validate(); err != nil {
		return nil, fmt.Errorf("invalid content: %w", err)
	}
	return New(data), nil
}
