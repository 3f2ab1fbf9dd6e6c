package live

import (
	"slices"
	"sync"

	"github.com/google/uuid"

	"arrivo/internal/api"
	"arrivo/internal/identity"
)

// MaxConnectionsPerMember limits one member's sockets on one replica.
const MaxConnectionsPerMember = 20

// subscription holds what one socket has yet to send. It is a set, so a slow client costs no growing queue and
// blocks no sender.
type subscription struct {
	actor identity.Actor
	// signal holds a value while pending may be non-empty.
	signal chan struct{}

	mutex   sync.Mutex
	pending []api.Resource
}

func (s *subscription) addPending(resources []api.Resource) {
	var excluded []api.Resource
	if !s.actor.IsManager {
		excluded = managerResources
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.pending = addResources(s.pending, resources, excluded)
	if len(s.pending) == 0 {
		return
	}
	select {
	case s.signal <- struct{}{}:
	default:
	}
}

func (s *subscription) takePending() []api.Resource {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	select {
	case <-s.signal:
	default:
	}
	resources := s.pending
	s.pending = []api.Resource{}
	return resources
}

// registry routes batches to this replica's subscriptions.
type registry struct {
	mutex sync.RWMutex
	// subscriptions is keyed by organization id, then by member id.
	subscriptions map[uuid.UUID]map[uuid.UUID][]*subscription
}

func newRegistry() *registry {
	return &registry{subscriptions: map[uuid.UUID]map[uuid.UUID][]*subscription{}}
}

// subscribe starts with every resource pending, since the client cannot know what it missed while disconnected.
func (r *registry) subscribe(actor identity.Actor) (*subscription, error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.subscriptions[actor.OrgID] == nil {
		r.subscriptions[actor.OrgID] = map[uuid.UUID][]*subscription{}
	}
	byMemberID := r.subscriptions[actor.OrgID]
	if len(byMemberID[actor.MemberID]) >= MaxConnectionsPerMember {
		return nil, errTooManyConnections
	}
	created := &subscription{actor: actor, signal: make(chan struct{}, 1)}
	created.addPending(allResources)
	byMemberID[actor.MemberID] = append(byMemberID[actor.MemberID], created)
	return created, nil
}

func (r *registry) unsubscribe(removed *subscription) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	byMemberID, memberID := r.subscriptions[removed.actor.OrgID], removed.actor.MemberID
	byMemberID[memberID] = slices.DeleteFunc(byMemberID[memberID], func(s *subscription) bool { return s == removed })
	if len(byMemberID[memberID]) == 0 {
		delete(byMemberID, memberID)
	}
	if len(byMemberID) == 0 {
		delete(r.subscriptions, removed.actor.OrgID)
	}
}

func (r *registry) dispatchBatch(changes batch) {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	for memberID, memberSubscriptions := range r.subscriptions[changes.OrgID] {
		for _, receiver := range memberSubscriptions {
			resources := slices.Concat(changes.Everyone, changes.Members[memberID])
			if receiver.actor.IsManager {
				resources = append(resources, changes.Managers...)
			}
			if len(resources) > 0 {
				receiver.addPending(resources)
			}
		}
	}
}

func (r *registry) invalidateAll() {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	for _, byMemberID := range r.subscriptions {
		for _, memberSubscriptions := range byMemberID {
			for _, receiver := range memberSubscriptions {
				receiver.addPending(allResources)
			}
		}
	}
}
