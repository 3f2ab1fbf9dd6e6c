package servertest

import (
	"fmt"
	"os"
	"path"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/gofrs/flock"
	"github.com/stretchr/testify/require"
)

// databaseSlotCount bounds the tests that use a database at once, across all test processes. `go test` runs up to
// GOMAXPROCS² tests in parallel, which on a large machine would exceed PostgreSQL's default of 100 connections.
const databaseSlotCount = 8

var (
	// slotHolders holds the names of this process's tests that have a slot.
	slotHolders sync.Map
	// slotPolling lets one test of this process poll at a time.
	slotPolling sync.Mutex
)

// acquireDatabaseSlot waits for a slot, which is a file lock, and releases it when the test ends.
// A test shares the slot that it or an ancestor already has, since waiting for a second one could deadlock.
func acquireDatabaseSlot(t testing.TB) {
	t.Helper()
	for name := t.Name(); name != "." && name != "/"; name = path.Dir(name) {
		if _, hasSlot := slotHolders.Load(name); hasSlot {
			return
		}
	}
	lock, err := waitForSlotLock()
	require.NoError(t, err)
	slotHolders.Store(t.Name(), true)
	t.Cleanup(func() {
		slotHolders.Delete(t.Name())
		require.NoError(t, lock.Unlock())
	})
}

func waitForSlotLock() (*flock.Flock, error) {
	slotPolling.Lock()
	defer slotPolling.Unlock()
	for ; ; time.Sleep(20 * time.Millisecond) {
		for index := range databaseSlotCount {
			lock := flock.New(filepath.Join(os.TempDir(), fmt.Sprintf("arrivo-test-%d-%d.lock", os.Getuid(), index)))
			if isLocked, err := lock.TryLock(); isLocked || err != nil {
				return lock, err
			}
		}
	}
}
