package servertest

import "sync"

// SendConcurrently calls send requestCount times in parallel, with each index, and returns the responses in index order.
func SendConcurrently(requestCount int, send func(index int) Response) []Response {
	responses := make([]Response, requestCount)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = send(index) })
	}
	group.Wait()
	return responses
}

// CountStatus returns how many of responses have status.
func CountStatus(responses []Response, status int) int {
	matchCount := 0
	for _, response := range responses {
		if response.Status == status {
			matchCount++
		}
	}
	return matchCount
}
