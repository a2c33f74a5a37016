package main

type fakePurchaseVerifier struct{}
